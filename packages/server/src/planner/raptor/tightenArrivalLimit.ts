import { findEarliestTrip } from './findEarliestTrip.js';
import type { Network } from './Network.js';
import { UNREACHED } from './Round.js';
import type { StopLink } from './TransitQuery.js';

/** A smaller gain prunes too little to repay the search for it. */
const MIN_GAIN_SECONDS = 120;

/**
 * Strengthens target pruning. Only an earlier trip into an egress stop can beat
 * `arrival`, so with an hourly bus the time to beat is an hour earlier still.
 * Returns a limit such that any arrival before `arrival` is also before it.
 */
export function tightenArrivalLimit(
  { routes, alightCalls }: Network,
  egressLinks: StopLink[],
  arrival: number
): number {
  const { offsets, routeIndexes, positions } = alightCalls;
  let limit = -UNREACHED;
  for (const { stop, seconds, penaltySeconds } of egressLinks) {
    const egressSeconds = seconds + penaltySeconds;
    for (let call = offsets[stop]!; call < offsets[stop + 1]!; call++) {
      const route = routes[routeIndexes[call]!]!;
      const { stops, trips, arrivals } = route;
      const position = positions[call]!;
      const lateTrip = findEarliestTrip(
        route,
        arrivals,
        position,
        arrival - egressSeconds,
        trips.length
      );
      if (lateTrip === 0) continue;
      const alightTime = arrivals[(lateTrip - 1) * stops.length + position]!;
      limit = Math.max(limit, alightTime + egressSeconds + 1);
      if (limit > arrival - MIN_GAIN_SECONDS) return arrival;
    }
  }
  return limit;
}
