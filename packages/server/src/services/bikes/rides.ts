// Rides as the API shows them to their rider.
import type { BikeRideRow } from '../../db/tables/bike.js';
import type { ServiceContext } from '../context.js';
import { findLatestRide, findUnpaidRide, getUserRide } from './rideQueries.js';
import { applyUnlockTimeout, getUnlockDeadline } from './rideTransitions.js';

export function describeRide(ride: BikeRideRow) {
  const { unlockFeeMinor, ratePerMinuteMinor } = ride;
  return {
    ...ride,
    tariff: { unlockFeeMinor, ratePerMinuteMinor },
    unlockDeadline: getUnlockDeadline(ride),
  };
}

export async function getRide(
  context: ServiceContext,
  userId: string,
  rideId: string
) {
  const ride = await getUserRide(context.database, userId, rideId);
  return describeRide(await applyUnlockTimeout(context, ride));
}

export async function getCurrentRides(context: ServiceContext, userId: string) {
  const latestRide = await findLatestRide(context.database, userId);
  const unpaidRide = await findUnpaidRide(context.database, userId);
  return {
    latestRide: latestRide
      ? describeRide(await applyUnlockTimeout(context, latestRide))
      : null,
    unpaidRide: unpaidRide ? describeRide(unpaidRide) : null,
  };
}
