import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from './database.js';

/** A payload holds row ids only: no user id and no personal data. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** For work queued in bulk: it starts only when no other job of its group is due. */
  isLowPriority?: boolean;
}

/**
 * Queues a job, replacing one of the same type and payload that has not
 * started. In a transaction, the job exists only if it commits.
 */
export async function enqueueJob<Payload>(
  database: Database,
  jobType: JobType<Payload>,
  payload: Payload,
  runAt?: Date
): Promise<void> {
  const payloadJson = JSON.stringify(payload);
  const jobKey = `${jobType.name}:${payloadJson}`;
  await sql`
    select 1 from graphile_worker.add_job(
      ${jobType.name},
      ${payloadJson}::json,
      run_at => ${runAt ?? null},
      job_key => ${jobKey},
      priority => ${jobType.isLowPriority ? 1 : 0}
    )`.execute(database);
}
