// The jobs that take a ride out of `unlocking`.
import type { BikeRideRow, RideFailureReason } from '../../db/tables/bike.js';
import { BikeRefusalError } from '../../integrations/bikes/BikeOperator.js';
import type { BikeContext } from './BikeContext.js';
import { getStation } from './bikeStations.js';
import { scheduleUnlockCheck } from './checkRides.js';
import {
  CANCEL_BOOKING_JOB,
  enqueueRideJob,
  type RideJobPayload,
} from './rideJobs.js';
import { findRide, updateRide } from './rideQueries.js';
import { applyRideReport, findBooking } from './rideReports.js';
import { applyUnlockTimeout, changeRide, failRide } from './rideTransitions.js';

async function failUnlock(
  context: BikeContext,
  unlockingRide: BikeRideRow,
  reason: RideFailureReason
): Promise<void> {
  await changeRide(context, unlockingRide, (scope, ride) =>
    ride.status === 'unlocking' ? failRide(scope, ride, reason) : ride
  );
}

/** Stores the booking before the lock opens, so that every callback finds its ride. */
async function bookBike(
  context: BikeContext,
  unbookedRide: BikeRideRow
): Promise<BikeRideRow> {
  const { bikeId, startStationId } = unbookedRide;
  const { stationId, ...booking } = await context.bikeOperator.bookBike(
    bikeId,
    getStation(context.bikeStationStore, startStationId)
  );
  return changeRide(context, unbookedRide, async (scope, { id }) => {
    const ride = await updateRide(scope.transaction, id, booking);
    if (ride.status === 'failed') {
      await enqueueRideJob(scope.transaction, CANCEL_BOOKING_JOB, id);
      return ride;
    }
    // A mistyped number must not release a bike across town at the rider's cost.
    const isAtStation = stationId === startStationId;
    return isAtStation ? ride : failRide(scope, ride, 'wrong_station');
  });
}

export async function unlockBike(
  context: BikeContext,
  { rideId }: RideJobPayload
): Promise<void> {
  const storedRide = await findRide(context.database, rideId);
  let ride = storedRide && (await applyUnlockTimeout(context, storedRide));
  if (ride?.status !== 'unlocking') return;

  try {
    if (!findBooking(ride)) ride = await bookBike(context, ride);
    const booking = findBooking(ride);
    if (!booking || ride.status !== 'unlocking') return;

    const now = context.clock.getCurrentTime();
    await scheduleUnlockCheck(context, rideId);
    const report = await context.bikeOperator.unlockBike(booking, now);
    await applyRideReport(context, ride, report);
  } catch (error) {
    if (!(error instanceof BikeRefusalError)) throw error;
    await failUnlock(context, ride, 'refused');
  }
}

export async function expireUnlock(
  context: BikeContext,
  { rideId }: RideJobPayload
): Promise<void> {
  const ride = await findRide(context.database, rideId);
  if (ride?.status === 'unlocking') await failUnlock(context, ride, 'timeout');
}
