// A candidate journey: enough to compare it with others, without geometry.
// Times are seconds from the start of the search's service day.
import type { Ride } from '../raptor/TransitQuery.js';
import type { Travel } from '../streets/StreetRouter.js';
import type { StationWaypoint, Waypoint } from './Waypoint.js';

export interface WalkSegment extends Travel {
  mode: 'walk';
  from: Waypoint;
  to: Waypoint;
}

export interface BikeSegment extends Travel {
  mode: 'bike';
  from: StationWaypoint;
  to: StationWaypoint;
}

export interface BusSegment extends Ride {
  mode: 'bus';
  lineName: string;
}

export type StreetSegment = WalkSegment | BikeSegment;
export type Segment = StreetSegment | BusSegment;

type ModeCombination = 'walk' | 'bike' | 'bus' | 'bike_and_bus';

export interface Itinerary {
  segments: Segment[];
  modes: ModeCombination;
  departure: number;
  arrival: number;
  walking: Travel;
  transferCount: number;
}

export function createWalk(
  from: Waypoint,
  to: Waypoint,
  { seconds, metres }: Travel
): WalkSegment {
  return { mode: 'walk', from, to, seconds, metres };
}

export function sumTravel(parts: Travel[]): Travel {
  return {
    seconds: parts.reduce((sum, part) => sum + part.seconds, 0),
    metres: parts.reduce((sum, part) => sum + part.metres, 0),
  };
}

export function getDuration(itinerary: Itinerary): number {
  return itinerary.arrival - itinerary.departure;
}

export function listBusSegments(segments: Segment[]): BusSegment[] {
  return segments.filter(segment => segment.mode === 'bus');
}

/** Returns the time at which `segment` ends if the previous one ends at `time`. */
export function calculateEndTime(time: number, segment: Segment): number {
  return segment.mode === 'bus' ? segment.alightTime : time + segment.seconds;
}

function getModeCombination(segments: Segment[]): ModeCombination {
  const hasBike = segments.some(segment => segment.mode === 'bike');
  if (listBusSegments(segments).length === 0) return hasBike ? 'bike' : 'walk';
  return hasBike ? 'bike_and_bus' : 'bus';
}

export function createItinerary(
  allSegments: Segment[],
  departure: number
): Itinerary {
  const segments = allSegments.filter(
    segment => segment.mode !== 'walk' || segment.seconds > 0
  );
  const walks = segments.filter(segment => segment.mode === 'walk');
  return {
    segments,
    modes: getModeCombination(segments),
    departure,
    arrival: segments.reduce(calculateEndTime, departure),
    walking: sumTravel(walks),
    transferCount: Math.max(0, segments.length - walks.length - 1),
  };
}
