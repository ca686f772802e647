// The jobs that keep rides and the operator's bookings in step when callbacks are lost.
import { addMilliseconds, SECOND_MS } from '../../helpers/time.js';
import { BikeRefusalError } from '../../integrations/bikes/BikeOperator.js';
import type { BikeContext } from './BikeContext.js';
import {
  CHECK_RIDE_JOB,
  enqueueRideJob,
  type RideJobPayload,
} from './rideJobs.js';
import { findRide, isRideOpen, selectOpenRides } from './rideQueries.js';
import { applyRideReport, findBooking } from './rideReports.js';

const UNLOCK_CHECK_INTERVAL_MS = 4 * SECOND_MS;
/** Checks are spread over this window, so that they never queue ahead of an unlock. */
const CHECK_WINDOW_MS = 50 * SECOND_MS;

export function scheduleUnlockCheck(
  { database, clock }: BikeContext,
  rideId: string
): Promise<void> {
  const runAt = addMilliseconds(
    clock.getCurrentTime(),
    UNLOCK_CHECK_INTERVAL_MS
  );
  return enqueueRideJob(database, CHECK_RIDE_JOB, rideId, runAt);
}

export async function scheduleOpenRideChecks({
  database,
  clock,
}: BikeContext): Promise<void> {
  const now = clock.getCurrentTime();
  const rides = await selectOpenRides(database).execute();
  for (const [index, ride] of rides.entries()) {
    const runAt = addMilliseconds(
      now,
      (CHECK_WINDOW_MS * index) / rides.length
    );
    await enqueueRideJob(database, CHECK_RIDE_JOB, ride.id, runAt);
  }
}

export async function checkRide(
  context: BikeContext,
  { rideId }: RideJobPayload
): Promise<void> {
  const ride = await findRide(context.database, rideId);
  const booking = ride && findBooking(ride);
  if (!booking || !isRideOpen(ride)) return;

  const report = await context.bikeOperator.getRideReport(booking);
  const { status } = await applyRideReport(context, ride, report);
  if (status === 'unlocking') await scheduleUnlockCheck(context, rideId);
}

/** Cancels a failed ride's booking, and records it if the lock did open. */
export async function cancelBooking(
  context: BikeContext,
  { rideId }: RideJobPayload
): Promise<void> {
  const { bikeOperator, clock, database, logger } = context;
  const ride = await findRide(database, rideId);
  const booking = ride && findBooking(ride);
  if (!booking) return;

  try {
    const report = await bikeOperator.getRideReport(booking);
    await applyRideReport(context, ride, report);
    if (report.state === 'pending' || report.state === 'riding') {
      await bikeOperator.cancelRide(booking, clock.getCurrentTime());
    }
  } catch (error) {
    if (!(error instanceof BikeRefusalError)) throw error;
    logger.error(
      { err: error },
      `The bike operator refused to cancel booking ${booking.bookingId}`
    );
  }
}
