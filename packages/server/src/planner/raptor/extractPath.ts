import type { Network } from './Network.js';
import type { Round } from './Round.js';
import type { Ride, TransitPath } from './TransitQuery.js';

function readRide(network: Network, round: Round, alightStop: number): Ride {
  const route = network.routes[round.routeIndexes[alightStop]!]!;
  const trip = round.trips[alightStop]!;
  const boardPosition = round.boardPositions[alightStop]!;
  const alightPosition = round.alightPositions[alightStop]!;
  const timeOffset = trip * route.stops.length;
  return {
    run: route.trips[trip]!,
    boardPosition,
    boardStop: route.stops[boardPosition]!,
    boardTime: route.departures[timeOffset + boardPosition]!,
    alightPosition,
    alightStop,
    alightTime: route.arrivals[timeOffset + alightPosition]!,
  };
}

/** Follows the labels back from `lastStop` in round `rideCount` to the origin. */
export function extractPath(
  network: Network,
  rounds: Round[],
  rideCount: number,
  lastStop: number
): TransitPath {
  const path = [readRide(network, rounds[rideCount]!, lastStop)];
  for (let index = rideCount - 1; index >= 1; index--) {
    const round = rounds[index]!;
    const alightStop = round.transferStops[path[0]!.boardStop]!;
    path.unshift(readRide(network, round, alightStop));
  }
  return path;
}
