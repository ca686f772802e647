// The changes of a ride's status. Each runs under the lock of the ride's user.
import type { BikeRideRow, RideFailureReason } from '../../db/tables/bike.js';
import { addMilliseconds, SECOND_MS } from '../../helpers/time.js';
import type { ServiceContext } from '../context.js';
import { createOffSessionOrder } from '../orders/offSessionOrders.js';
import type { OrderScope } from '../orders/OrderFulfilment.js';
import { runInScope } from '../orders/runInScope.js';
import { lockUser } from '../users/userLocks.js';
import { calculateRideCost } from './rideCost.js';
import { CANCEL_BOOKING_JOB, enqueueRideJob } from './rideJobs.js';
import { buildRideOrder } from './rideOrder.js';
import { getUserRide, updateRide } from './rideQueries.js';

const UNLOCK_TIMEOUT_MS = 20 * SECOND_MS;

interface RideEnd {
  startedAt: Date;
  endedAt: Date;
  endStationId?: string;
  endStationName?: string;
}

export function getUnlockDeadline(ride: BikeRideRow): Date {
  return addMilliseconds(ride.requestedAt, UNLOCK_TIMEOUT_MS);
}

function isUnlockOverdue(ride: BikeRideRow, now: Date): boolean {
  return ride.status === 'unlocking' && now >= getUnlockDeadline(ride);
}

/** A failed ride is never charged, and its booking is cancelled. */
export async function failRide(
  { transaction }: OrderScope,
  ride: BikeRideRow,
  failureReason: RideFailureReason
): Promise<BikeRideRow> {
  await enqueueRideJob(transaction, CANCEL_BOOKING_JOB, ride.id);
  return updateRide(transaction, ride.id, { status: 'failed', failureReason });
}

/** Prices the ride by its stored tariff and creates the order that charges it. */
export async function completeRide(
  scope: OrderScope,
  ride: BikeRideRow,
  end: RideEnd
): Promise<BikeRideRow> {
  const durationMs = end.endedAt.getTime() - end.startedAt.getTime();
  const endedRide = await updateRide(scope.transaction, ride.id, {
    ...end,
    status: 'ended',
    costMinor: calculateRideCost(ride, durationMs),
    paymentStatus: 'pending',
  });
  const order = await createOffSessionOrder(scope, {
    userId: ride.userId,
    ...buildRideOrder(endedRide),
  });
  return updateRide(scope.transaction, ride.id, { orderId: order.id });
}

/** Locks the ride, fails it if its unlock is overdue, then runs `applyChange`. */
export function changeRide(
  context: ServiceContext,
  { id, userId }: BikeRideRow,
  applyChange?: (
    scope: OrderScope,
    ride: BikeRideRow
  ) => BikeRideRow | Promise<BikeRideRow>
): Promise<BikeRideRow> {
  return runInScope(context, async scope => {
    await lockUser(scope.transaction, userId);
    let ride = await getUserRide(scope.transaction, userId, id);
    if (isUnlockOverdue(ride, scope.now)) {
      ride = await failRide(scope, ride, 'timeout');
    }
    return applyChange ? applyChange(scope, ride) : ride;
  });
}

/** Makes the 20 s limit independent of when the job queue gets to the ride. */
export async function applyUnlockTimeout(
  context: ServiceContext,
  ride: BikeRideRow
): Promise<BikeRideRow> {
  const isOverdue = isUnlockOverdue(ride, context.clock.getCurrentTime());
  return isOverdue ? changeRide(context, ride) : ride;
}
