import type { Network, RaptorRoute } from './Network.js';
import { findEarliestTrip } from './findEarliestTrip.js';
import type { TransitQuery } from './TransitQuery.js';

/** Leaving the origin at `originTime` catches a trip at `stop` at `boardTime`. */
interface Departure {
  stop: number;
  boardTime: number;
  originTime: number;
}

function listBoardTimes(
  route: RaptorRoute,
  position: number,
  startTime: number,
  endTime: number
): number[] {
  const { stops, trips, departures } = route;
  const times = [];
  const firstTrip = findEarliestTrip(
    route,
    departures,
    position,
    startTime,
    trips.length
  );
  for (let trip = firstTrip; trip < trips.length; trip++) {
    const time = departures[trip * stops.length + position]!;
    if (time >= endTime) break;
    times.push(time);
  }
  return times;
}

/** The paper's Ψ: the departures before the end of the window, latest first. */
export function listDepartures(
  { routes, boardCalls }: Network,
  { accessLinks, time, windowSeconds }: TransitQuery
): Departure[] {
  if (windowSeconds === 0) return [];
  const { offsets, routeIndexes, positions } = boardCalls;
  const departures: Departure[] = [];
  for (const { stop, seconds, penaltySeconds } of accessLinks) {
    for (let call = offsets[stop]!; call < offsets[stop + 1]!; call++) {
      const boardTimes = listBoardTimes(
        routes[routeIndexes[call]!]!,
        positions[call]!,
        time + seconds,
        time + seconds + windowSeconds
      );
      for (const boardTime of boardTimes) {
        const originTime = boardTime - seconds - penaltySeconds;
        departures.push({ stop, boardTime, originTime });
      }
    }
  }
  return departures.sort((left, right) => right.originTime - left.originTime);
}
