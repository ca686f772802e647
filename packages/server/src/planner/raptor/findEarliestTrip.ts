import type { RaptorRoute } from './Network.js';

/** Returns whether a trip before `tripLimit` leaves `position` at or after `time`. */
export function hasEarlierTrip(
  { stops, departures }: RaptorRoute,
  position: number,
  time: number,
  tripLimit: number
): boolean {
  return (
    tripLimit > 0 &&
    departures[(tripLimit - 1) * stops.length + position]! >= time
  );
}

/** Returns how many of the first `tripLimit` trips start before `time`. */
function countStartedTrips(
  startTimes: Int32Array,
  time: number,
  tripLimit: number
): number {
  if (tripLimit === 0 || startTimes[tripLimit - 1]! < time) return tripLimit;
  let low = 0;
  let high = tripLimit - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (startTimes[middle]! < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The paper's et(r, p). Returns the first trip that is at `position` at or after
 * `time` by the route's `times`, or `tripLimit` if no trip before that one is.
 */
export function findEarliestTrip(
  { stops, startTimes }: RaptorRoute,
  times: Int32Array,
  position: number,
  time: number,
  tripLimit: number
): number {
  // A binary search in `times` would miss the CPU cache at every step. A trip
  // that has not started is certainly in time, and only a few are under way.
  let trip = countStartedTrips(startTimes, time, tripLimit);
  while (trip > 0 && times[(trip - 1) * stops.length + position]! >= time)
    trip -= 1;
  return trip;
}
