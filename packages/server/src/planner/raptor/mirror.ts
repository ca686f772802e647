// An arrive-by search is a depart-at search on the mirrored network, in which
// time is negated and every trip and transfer runs backwards.
import type { RaptorRoute, StopTransfer } from './Network.js';
import type { Ride, TransitPath, TransitQuery } from './TransitQuery.js';

function mirrorTimes(times: Int32Array): Int32Array {
  const mirrored = new Int32Array(times.length);
  for (let index = 0; index < times.length; index++) {
    mirrored[index] = -times[times.length - 1 - index]!;
  }
  return mirrored;
}

export function mirrorRoute(route: RaptorRoute): RaptorRoute {
  const departures = mirrorTimes(route.arrivals);
  const startTimes = route.trips.map(
    (_run, trip) => departures[trip * route.stops.length]!
  );
  return {
    stops: route.stops.toReversed(),
    canBoard: route.canAlight.toReversed(),
    canAlight: route.canBoard.toReversed(),
    trips: route.trips.toReversed(),
    arrivals: mirrorTimes(route.departures),
    departures,
    startTimes: new Int32Array(startTimes),
  };
}

export function mirrorTransfer(transfer: StopTransfer): StopTransfer {
  const { fromStop, toStop, seconds } = transfer;
  return { fromStop: toStop, toStop: fromStop, seconds };
}

export function mirrorQuery(query: TransitQuery): TransitQuery {
  return {
    ...query,
    accessLinks: query.egressLinks,
    egressLinks: query.accessLinks,
    time: -query.time,
  };
}

function mirrorRide(ride: Ride): Ride {
  const lastPosition = ride.run.arrivalSeconds.length - 1;
  return {
    run: ride.run,
    boardPosition: lastPosition - ride.alightPosition,
    boardStop: ride.alightStop,
    boardTime: -ride.alightTime,
    alightPosition: lastPosition - ride.boardPosition,
    alightStop: ride.boardStop,
    alightTime: -ride.boardTime,
  };
}

export function mirrorPath(path: TransitPath): TransitPath {
  return path.map(mirrorRide).reverse();
}
