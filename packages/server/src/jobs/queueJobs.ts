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

export const queueJobs = [
  defineScheduledJob('unlock_stale_jobs', EVERY_MINUTE, unlockStaleJobs),
];
