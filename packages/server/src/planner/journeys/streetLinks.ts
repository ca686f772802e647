// Access and egress: the ways between a journey's ends and the stops.
import type { StopLink } from '../raptor/TransitQuery.js';
import type { StationRole } from './BikeNetwork.js';
import { calculateEffortPenalty } from './costs.js';
import {
  createWalk,
  sumTravel,
  type BikeSegment,
  type StreetSegment,
  type WalkSegment,
} from './Itinerary.js';
import type { RoutingCity } from './RoutingCity.js';
import type { StopWaypoint, Waypoint } from './Waypoint.js';

const MAX_STATION_COUNT = 3;
const MAX_LINK_RIDE_SECONDS = 20 * 60;
/** Unlocking and docking. */
const BIKE_HANDLING_SECONDS = 60;

export interface StreetLink extends StopLink {
  /** From the endpoint to the stop, also for an egress link. */
  segments: StreetSegment[];
}

function createLink(stop: StopWaypoint, segments: StreetSegment[]): StreetLink {
  return {
    stop: stop.stopIndex,
    seconds: sumTravel(segments).seconds,
    penaltySeconds: calculateEffortPenalty(segments),
    segments,
  };
}

function getLinkCost(link: StreetLink | undefined): number {
  return link ? link.seconds + link.penaltySeconds : Infinity;
}

export function listWalkLinks(
  city: RoutingCity,
  endpoint: Waypoint,
  maxSeconds: number
): StreetLink[] {
  return city.streets
    .findReachable(endpoint, city.servedStops, { mode: 'walk', maxSeconds })
    .map(reach =>
      createLink(reach.target, [createWalk(endpoint, reach.target, reach)])
    );
}

/** Returns each walk to a near station that can serve `role`, with each ride from there. */
export function listRentals(
  { bikes }: RoutingCity,
  endpoint: Waypoint,
  role: StationRole
): [WalkSegment, BikeSegment][] {
  const nearestStations = bikes
    .findStations(endpoint, role)
    .sort((left, right) => left.seconds - right.seconds)
    .slice(0, MAX_STATION_COUNT);
  return nearestStations.flatMap(reach =>
    bikes
      .listRides(reach.target, role)
      .map((ride): [WalkSegment, BikeSegment] => [
        createWalk(endpoint, reach.target, reach),
        {
          mode: 'bike',
          from: reach.target,
          to: ride.target,
          seconds: ride.seconds + BIKE_HANDLING_SECONDS,
          metres: ride.metres,
        },
      ])
  );
}

/** Returns the best walk, ride and walk to each stop that is near a station. */
export function listBikeLinks(
  city: RoutingCity,
  endpoint: Waypoint,
  role: StationRole
): StreetLink[] {
  const links = new Map<number, StreetLink>();
  for (const [walk, ride] of listRentals(city, endpoint, role)) {
    if (ride.seconds > MAX_LINK_RIDE_SECONDS) continue;
    for (const reach of city.bikes.listNearbyStops(ride.to)) {
      const stopWalk = createWalk(ride.to, reach.target, reach);
      const link = createLink(reach.target, [walk, ride, stopWalk]);
      if (getLinkCost(link) < getLinkCost(links.get(link.stop))) {
        links.set(link.stop, link);
      }
    }
  }
  return [...links.values()];
}

export function removePenalties(links: StreetLink[]): StreetLink[] {
  return links.map(link => ({ ...link, penaltySeconds: 0 }));
}

function reverseSegment<Part extends StreetSegment>(segment: Part): Part {
  return { ...segment, from: segment.to, to: segment.from };
}

/** Returns an egress link's segments in the order of travel. */
export function listEgressSegments(link: StreetLink): StreetSegment[] {
  return link.segments.map(reverseSegment).reverse();
}
