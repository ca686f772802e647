// graphile-worker schedules by the database's clock, so tests run the queued
// jobs themselves, by the test clock.
import { sql } from 'kysely';
import type { AppContext } from '../../src/appContext.js';
import { JOB_GROUPS } from '../../src/jobs/worker.js';

interface QueuedJob {
  id: number;
  revision: number;
  name: string;
  payload: unknown;
}

export function runJobByName(
  context: AppContext,
  name: string,
  payload: unknown = {}
): Promise<void> {
  const job = JOB_GROUPS.flat().find(candidate => candidate.name === name);
  if (!job) throw new Error(`No job is registered under the name ${name}`);
  return job.runJob(context, payload);
}

async function findDueJob({ database, clock }: AppContext, runIds: number[]) {
  const { rows } = await sql<QueuedJob>`
    select jobs.id, jobs.revision, tasks.identifier as name, jobs.payload
    from graphile_worker._private_jobs jobs
    join graphile_worker._private_tasks tasks on tasks.id = jobs.task_id
    where (run_at = updated_at or run_at <= ${clock.getCurrentTime()})
      and jobs.id <> all(${runIds}::bigint[])
    order by jobs.priority, jobs.id
    limit 1`.execute(database);
  return rows[0];
}

/**
 * Runs each due job once, including those queued meanwhile, and returns the
 * errors. A job that failed stays queued for the next call.
 */
export async function attemptDueJobs(context: AppContext): Promise<unknown[]> {
  const errors: unknown[] = [];
  const runIds: number[] = [];
  let job = await findDueJob(context, runIds);
  while (job) {
    runIds.push(job.id);
    try {
      await runJobByName(context, job.name, job.payload);
      await sql`
        delete from graphile_worker._private_jobs
        where id = ${job.id} and revision = ${job.revision}
      `.execute(context.database);
    } catch (error) {
      errors.push(error);
    }
    job = await findDueJob(context, runIds);
  }
  return errors;
}

/** Like `attemptDueJobs`, but throws the first error. */
export async function runDueJobs(context: AppContext): Promise<void> {
  const errors = await attemptDueJobs(context);
  if (errors.length > 0) throw errors[0];
}
