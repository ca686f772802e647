import { addAbortListener } from 'node:events';
import { parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../appContext.js';
import { createPool } from '../db/database.js';
import { createWorkerLogger } from '../db/workerLogger.js';
import { createPoller } from '../services/createPoller.js';
import { accountJobs } from './accountJobs.js';
import { bikeJobs } from './bikeJobs.js';
import type { Job } from './defineJob.js';
import { mailJobs } from './mailJobs.js';
import { parkingJobs } from './parkingJobs.js';
import { paymentJobs } from './paymentJobs.js';
import { queueJobs } from './queueJobs.js';

// Each group has its own runner, so a stalled SMTP server, gateway or bike
// operator occupies only the workers of its group.
export const JOB_GROUPS: Job[][] = [
  mailJobs,
  paymentJobs,
  bikeJobs,
  [...accountJobs, ...parkingJobs, ...queueJobs],
];

const CONCURRENCY_PER_GROUP = 8;
// A runner holds one connection for LISTEN and borrows others briefly.
const CONNECTIONS_PER_GROUP = 2;
const RESTART_DELAY_MS = 1000;

function startRunner(
  context: AppContext,
  pgPool: pg.Pool,
  jobs: Job[]
): Promise<Runner> {
  return run({
    pgPool,
    concurrency: CONCURRENCY_PER_GROUP,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        (payload: unknown) => job.runJob(context, payload),
      ])
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { jobKey: name } }]
          : []
      )
    ),
  });
}

/** A runner stops when it cannot record a job's result, so this starts another. */
function createSupervisor(context: AppContext, pgPool: pg.Pool, jobs: Job[]) {
  return createPoller({
    name: 'the job queue',
    logger: context.logger,
    getIntervalMs: () => RESTART_DELAY_MS,
    async runPoll(signal) {
      const runner = await startRunner(context, pgPool, jobs);
      // `stop` rejects if the runner is already stopping.
      const listener = addAbortListener(signal, () => {
        runner.stop().catch(() => undefined);
      });
      await runner.promise;
      listener[Symbol.dispose]();
    },
  });
}

export async function startWorker(context: AppContext) {
  const pgPool = createPool(
    {
      DATABASE_URL: context.config.DATABASE_URL,
      DATABASE_POOL_SIZE: JOB_GROUPS.length * CONNECTIONS_PER_GROUP,
    },
    context.logger
  );
  const supervisors = JOB_GROUPS.map(jobs =>
    createSupervisor(context, pgPool, jobs)
  );
  await Promise.all(supervisors.map(supervisor => supervisor.startService()));
  return {
    async stopWorker(): Promise<void> {
      await Promise.all(
        supervisors.map(supervisor => supervisor.stopService())
      );
      await pgPool.end();
    },
  };
}
