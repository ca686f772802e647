import path from 'node:path';
import { Piscina } from 'piscina';
import { UnavailableError } from '../../errors/ApiError.js';
import type { JourneyResult } from '../../planner/journeys/Journey.js';
import type { ServiceContext } from '../context.js';
import type { PlannerTask } from './plannerWorker.js';

// The extension is this module's own: .ts in the source tree and .js in dist/.
const WORKER_URL = new URL(
  `plannerWorker${path.extname(import.meta.filename)}`,
  import.meta.url
);

/** Lets the event loop pre-empt searches. Only Linux sets a priority per thread this way. */
const NICE_INCREMENT = process.platform === 'linux' ? 10 : 0;

/** A bounded pool of planner threads, which start with the first task. */
export function createPlannerPool({ config, logger }: ServiceContext) {
  const threadCount = config.PLANNER_THREAD_COUNT;
  const maxTaskCount = threadCount + config.PLANNER_QUEUE_SIZE;
  let piscina: Piscina<PlannerTask, JourneyResult> | undefined;
  let taskCount = 0;

  function startThreads() {
    return new Piscina<PlannerTask, JourneyResult>({
      filename: WORKER_URL.href,
      name: 'runPlannerTask',
      minThreads: threadCount,
      maxThreads: threadCount,
      niceIncrement: NICE_INCREMENT,
      stricterFIFO: true,
    }).on('error', (error: unknown) => {
      logger.error({ err: error }, 'A planner thread failed');
    });
  }

  return {
    async runTask(task: PlannerTask): Promise<JourneyResult> {
      if (taskCount >= maxTaskCount) {
        throw new UnavailableError(
          'planner_busy',
          `${taskCount} journey searches are already running or queued`
        );
      }
      piscina ??= startThreads();
      taskCount += 1;
      try {
        return await piscina.run(task);
      } finally {
        taskCount -= 1;
      }
    },
    async stopThreads(): Promise<void> {
      await piscina?.destroy();
    },
  };
}
