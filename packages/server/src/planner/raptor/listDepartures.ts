import type { Network } from './Network.js';
import { findEarliestTrip } from './findEarliestTrip.js';
import type { TransitQuery } from './TransitQuery.js';

/** Leaving the origin at `originTime` catches a trip at `stop` at `boardTime`. */
interface Departure {
  stop: number;
  boardTime: number;
  originTime: number;
}

/** The paper's Ψ: the departures before the end of the window, latest first. */
export function listDepartures(
  { routes, calls }: Network,
  query: TransitQuery
): Departure[] {
  const departures: Departure[] = [];
  for (const { stop, seconds, penaltySeconds } of query.accessLinks) {
    const startTime = query.time + seconds;
    const endTime = startTime + query.windowSeconds;

    for (
      let call = calls.offsets[stop]!;
      call < calls.offsets[stop + 1]!;
      call++
    ) {
      const route = routes[calls.routeIndexes[call]!]!;
      const position = calls.positions[call]!;
      const endTrip = findEarliestTrip(
        route,
        position,
        endTime,
        route.trips.length
      );
      const startTrip = findEarliestTrip(route, position, startTime, endTrip);
      for (let trip = startTrip; trip < endTrip; trip++) {
        const boardTime =
          route.departures[trip * route.stops.length + position]!;
        const originTime = boardTime - seconds - penaltySeconds;
        departures.push({ stop, boardTime, originTime });
      }
    }
  }
  return departures.sort((left, right) => right.originTime - left.originTime);
}
