// Applies what the operator reports. Reports may repeat and arrive in any order.
import type { BikeRideRow } from '../../db/tables/bike.js';
import { NotFoundError } from '../../errors/ApiError.js';
import type {
  Booking,
  RideReport,
} from '../../integrations/bikes/BikeOperator.js';
import type { OrderScope } from '../orders/OrderFulfilment.js';
import type { BikeContext } from './BikeContext.js';
import { CANCEL_BOOKING_JOB, enqueueRideJob } from './rideJobs.js';
import { isRideOpen, selectRides, updateRide } from './rideQueries.js';
import { changeRide, completeRide, failRide } from './rideTransitions.js';

export function findBooking({
  bookingId,
  legId,
}: BikeRideRow): Booking | undefined {
  return bookingId && legId ? { bookingId, legId } : undefined;
}

/** A wrong clock at the operator must not bill time outside the ride. */
function clampTime(time: Date | undefined, earliest: Date, now: Date): Date {
  const boundedTime = time && time < now ? time : now;
  return boundedTime > earliest ? boundedTime : earliest;
}

async function recordLateUnlock(
  { transaction }: OrderScope,
  ride: BikeRideRow,
  { state }: RideReport
): Promise<BikeRideRow> {
  if (state === 'ended') {
    return updateRide(transaction, ride.id, { lateUnlockState: 'docked' });
  }
  if (state === 'riding' && !ride.lateUnlockState) {
    await enqueueRideJob(transaction, CANCEL_BOOKING_JOB, ride.id);
    return updateRide(transaction, ride.id, { lateUnlockState: 'unlocked' });
  }
  return ride;
}

async function advanceOpenRide(
  scope: OrderScope,
  ride: BikeRideRow,
  report: RideReport & { endStationName?: string }
): Promise<BikeRideRow> {
  const startedAt =
    ride.startedAt ?? clampTime(report.startedAt, ride.requestedAt, scope.now);
  if (report.state === 'ended') {
    return completeRide(scope, ride, {
      startedAt,
      endedAt: clampTime(report.endedAt, startedAt, scope.now),
      endStationId: report.endStationId,
      endStationName: report.endStationName,
    });
  }
  if (report.state === 'cancelled') return failRide(scope, ride, 'cancelled');
  if (report.state === 'riding' && ride.status === 'unlocking') {
    return updateRide(scope.transaction, ride.id, {
      status: 'riding',
      startedAt,
    });
  }
  return ride;
}

export function applyRideReport(
  context: BikeContext,
  reportedRide: BikeRideRow,
  report: RideReport
): Promise<BikeRideRow> {
  const endStationName =
    report.endStationId &&
    context.bikeStationStore.findStation(report.endStationId)?.name;
  return changeRide(context, reportedRide, (scope, ride) => {
    if (isRideOpen(ride)) {
      return advanceOpenRide(scope, ride, { ...report, endStationName });
    }
    return ride.startedAt ? ride : recordLateUnlock(scope, ride, report);
  });
}

export async function receiveRideReport(
  context: BikeContext,
  legId: string,
  report: RideReport
): Promise<void> {
  const ride = await selectRides(context.database)
    .where('legId', '=', legId)
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', `Leg ${legId} not found`)
    );
  await applyRideReport(context, ride, report);
}
