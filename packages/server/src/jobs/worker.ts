import { parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../appContext.js';
import { createPool } from '../db/database.js';
import { createWorkerLogger } from '../db/workerLogger.js';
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

function startRunner(
  context: AppContext,
  pgPool: pg.Pool,
  jobs: Job[]
): Promise<Runner> {
  return run({
    pgPool,
    concurrency: CONCURRENCY_PER_GROUP,
    noHandleSignals: true,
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

export async function startWorker(context: AppContext) {
  const pgPool = createPool(
    {
      DATABASE_URL: context.config.DATABASE_URL,
      DATABASE_POOL_SIZE: JOB_GROUPS.length * CONNECTIONS_PER_GROUP,
    },
    context.logger
  );
  const runners = await Promise.all(
    JOB_GROUPS.map(jobs => startRunner(context, pgPool, jobs))
  );
  return {
    async stopWorker(): Promise<void> {
      await Promise.all(runners.map(runner => runner.stop()));
      await pgPool.end();
    },
  };
}
