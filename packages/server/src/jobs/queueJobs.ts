import { sql } from 'kysely';
import type { AppContext } from '../appContext.js';
import { defineScheduledJob, EVERY_MINUTE } from './defineJob.js';

/** graphile-worker alone keeps the jobs of a killed replica locked for four hours. */
async function unlockStaleJobs({ database }: AppContext): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '2 minutes'
    ))`.execute(database);
}

/**
 * graphile-worker keeps a job that has no attempt left, such as one that was
 * replaced while running, and the metrics would count it as failing for ever.
 */
async function deleteExhaustedJobs({ database }: AppContext): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and locked_at is null
    ))`.execute(database);
}

export const queueJobs = [
  defineScheduledJob('unlock_stale_jobs', EVERY_MINUTE, unlockStaleJobs),
  defineScheduledJob(
    'delete_exhausted_jobs',
    EVERY_MINUTE,
    deleteExhaustedJobs
  ),
];
