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

/**
 * The paper's et(r, p): returns the first trip that leaves `position` at or
 * after `time`, or `tripLimit` if no trip before that one does.
 */
export function findEarliestTrip(
  { stops, departures }: RaptorRoute,
  position: number,
  time: number,
  tripLimit: number
): number {
  let low = 0;
  let high = tripLimit;
  while (low < high) {
    // The answer is usually at the limit or just below it, so those are probed first.
    const probe = high > tripLimit - 2 ? high - 1 : (low + high) >> 1;
    if (departures[probe * stops.length + position]! < time) low = probe + 1;
    else high = probe;
  }
  return low;
}
