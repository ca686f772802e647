import type { Ride, TransitPath } from '../raptor/TransitQuery.js';
import { chooseTransfer } from './chooseTransfer.js';
import {
  createItinerary,
  createWalk,
  type BusSegment,
  type Itinerary,
  type Segment,
} from './Itinerary.js';
import type { RoutingCity } from './RoutingCity.js';
import { listEgressSegments, type StreetLink } from './streetLinks.js';

function createBusSegment({ timetable }: RoutingCity, ride: Ride): BusSegment {
  const routeIndex = timetable.trips.routeIndexes[ride.run.tripIndex]!;
  const lineName = timetable.routes[routeIndex]!.line.name;
  return { mode: 'bus', lineName, ...ride };
}

function listPathSegments(city: RoutingCity, path: TransitPath): Segment[] {
  const segments: Segment[] = [];
  let ride = path[0]!;
  for (const nextRide of path.slice(1)) {
    const [first, footpath, second] = chooseTransfer(city, ride, nextRide);
    const from = city.stops[footpath.fromStop]!;
    const to = city.stops[footpath.toStop]!;
    segments.push(
      createBusSegment(city, first),
      createWalk(from, to, footpath.walk)
    );
    ride = second;
  }
  return [...segments, createBusSegment(city, ride)];
}

/** Joins `path` to its links. The itinerary leaves as late as its first bus allows. */
export function assembleItinerary(
  city: RoutingCity,
  path: TransitPath,
  accessLinks: StreetLink[],
  egressLinks: StreetLink[]
): Itinerary {
  const { boardStop, boardTime } = path[0]!;
  const { alightStop } = path.at(-1)!;
  const access = accessLinks.find(link => link.stop === boardStop)!;
  const egress = egressLinks.find(link => link.stop === alightStop)!;
  return createItinerary(
    [
      ...access.segments,
      ...listPathSegments(city, path),
      ...listEgressSegments(egress),
    ],
    boardTime - access.seconds
  );
}
