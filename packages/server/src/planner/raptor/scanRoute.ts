import type { RaptorRoute } from './Network.js';
import type { Round } from './Round.js';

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
  const stopCount = stops.length;
  let high = tripLimit - 1;
  // Most calls only confirm that the current trip is still the earliest.
  if (high < 0 || departures[high * stopCount + position]! < time)
    return tripLimit;

  let low = 0;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (departures[middle * stopCount + position]! < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Travels along the route on the earliest trip that the stops marked in
 * `previous` allow, and records in `round` each alighting time that it improves.
 */
export function scanRoute(
  route: RaptorRoute,
  routeIndex: number,
  firstPosition: number,
  previous: Round,
  round: Round
): void {
  const { stops, canBoard, canAlight, arrivals } = route;
  const { markedStops, boardTimes } = previous;
  const { alightTimes, destinationTime } = round;
  const noTrip = route.trips.length;
  let trip = noTrip;
  let boardPosition = firstPosition;

  for (let position = firstPosition; position < stops.length; position++) {
    const stop = stops[position]!;

    if (trip !== noTrip && canAlight[position]) {
      const time = arrivals[trip * stops.length + position]!;
      // The paper's local pruning and target pruning.
      if (time < alightTimes[stop]! && time < destinationTime) {
        round.improveAlightTime(stop, time);
        round.alightedStops.add(stop);
        round.routeIndexes[stop] = routeIndex;
        round.trips[stop] = trip;
        round.boardPositions[stop] = boardPosition;
        round.alightPositions[stop] = position;
      }
    }

    if (markedStops.has(stop) && canBoard[position]) {
      const earliestTrip = findEarliestTrip(
        route,
        position,
        boardTimes[stop]!,
        trip
      );
      if (earliestTrip < trip) {
        trip = earliestTrip;
        boardPosition = position;
      }
    }
  }
}
