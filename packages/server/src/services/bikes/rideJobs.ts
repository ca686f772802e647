import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { enqueueJob, type JobType } from '../../db/jobQueue.js';

const payloadSchema = z.object({ rideId: z.uuid() });

export type RideJobPayload = z.infer<typeof payloadSchema>;

export const UNLOCK_BIKE_JOB = { name: 'unlock_bike', payloadSchema };
export const EXPIRE_UNLOCK_JOB = { name: 'expire_bike_unlock', payloadSchema };
export const CHECK_RIDE_JOB = { name: 'check_bike_ride', payloadSchema };
export const CANCEL_BOOKING_JOB = {
  name: 'cancel_bike_booking',
  payloadSchema,
};

export function enqueueRideJob(
  database: Database,
  jobType: JobType<RideJobPayload>,
  rideId: string,
  runAt?: Date
): Promise<void> {
  return enqueueJob(database, jobType, { rideId }, runAt);
}
