// A job is idempotent and ends within two minutes: after a failure or a crash it runs again.
import type { AppContext } from '../appContext.js';
import type { JobType } from '../db/jobQueue.js';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

export interface Job {
  name: string;
  /** A cron expression in UTC. */
  schedule?: string;
  runJob: (context: AppContext, payload: unknown) => Promise<void>;
}

export function defineJob<Payload>(
  { name, payloadSchema }: JobType<Payload>,
  handler: (context: AppContext, payload: Payload) => Promise<void>
): Job {
  return {
    name,
    runJob: (context, payload) =>
      handler(context, payloadSchema.parse(payload)),
  };
}

export function defineScheduledJob(
  name: string,
  schedule: string,
  handler: (context: AppContext) => Promise<void>
): Job {
  return { name, schedule, runJob: context => handler(context) };
}
