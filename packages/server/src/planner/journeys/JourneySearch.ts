import { SECOND_MS } from '../../helpers/time.js';
import type { Coordinates } from '../geometry/distance.js';
import type { SearchFrame } from '../raptor/TransitRouter.js';
import {
  getServiceDay,
  getServiceDayStartMs,
} from '../timetable/serviceDays.js';
import type { JourneyRequest, TravelMode } from './Journey.js';
import type { RoutingCity } from './RoutingCity.js';
import type { Waypoint } from './Waypoint.js';

/** Covers a point in the middle of a park or a shopping centre. */
const MAX_ENDPOINT_GAP_METRES = 250;

/** A request in the planner's terms. */
export interface JourneySearch extends SearchFrame {
  city: RoutingCity;
  origin: Waypoint;
  destination: Waypoint;
  modes: TravelMode[];
  dayStartMs: number;
  /** Seconds from `dayStartMs`. */
  time: number;
}

function locateEndpoint(city: RoutingCity, point: Coordinates): Waypoint {
  return {
    ...city.streets.snapPoint(point, MAX_ENDPOINT_GAP_METRES),
    name: null,
  };
}

export function createJourneySearch(
  city: RoutingCity,
  { from, to, time, arriveBy, modes }: JourneyRequest
): JourneySearch {
  const { timeZone } = city.timetable;
  const serviceDay = getServiceDay(timeZone, time.getTime());
  const dayStartMs = getServiceDayStartMs(timeZone, serviceDay);
  const seconds = (time.getTime() - dayStartMs) / SECOND_MS;
  return {
    city,
    origin: locateEndpoint(city, from),
    destination: locateEndpoint(city, to),
    modes,
    arriveBy,
    serviceDay,
    dayStartMs,
    time: arriveBy ? Math.floor(seconds) : Math.ceil(seconds),
  };
}

export function convertToDate(search: JourneySearch, time: number): Date {
  return new Date(search.dayStartMs + time * SECOND_MS);
}
