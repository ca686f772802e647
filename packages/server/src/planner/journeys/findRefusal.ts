// The requests that get an explanation instead of an empty list.
import { calculateDistanceMetres } from '../geometry/distance.js';
import { formatServiceDay } from '../timetable/serviceDays.js';
import { MAX_STOP_WALK_SECONDS } from './busItineraries.js';
import type { JourneyRefusal } from './Journey.js';
import type { JourneySearch } from './JourneySearch.js';
import type { RoutingCity } from './RoutingCity.js';
import { listWalkLinks } from './streetLinks.js';
import type { Waypoint } from './Waypoint.js';

const MIN_DISTANCE_METRES = 20;

function isOutsideArea(city: RoutingCity, point: Waypoint): boolean {
  return (
    !point.snaps.walk &&
    listWalkLinks(city, point, MAX_STOP_WALK_SECONDS).length === 0
  );
}

export function findRefusal(search: JourneySearch): JourneyRefusal | undefined {
  const { city, origin, destination, serviceDay, modes } = search;
  const { firstServiceDay, lastServiceDay } = city.timetable;

  if (calculateDistanceMetres(origin, destination) < MIN_DISTANCE_METRES) {
    return {
      code: 'same_origin_and_destination',
      detail: `Origin and destination are less than ${MIN_DISTANCE_METRES} m apart`,
    };
  }
  if (isOutsideArea(city, origin)) {
    return {
      code: 'origin_outside_area',
      detail: `No street or stop is near fromLat ${origin.lat}, fromLon ${origin.lon}`,
    };
  }
  if (isOutsideArea(city, destination)) {
    return {
      code: 'destination_outside_area',
      detail: `No street or stop is near toLat ${destination.lat}, toLon ${destination.lon}`,
    };
  }
  const hasTimetable =
    serviceDay >= firstServiceDay && serviceDay <= lastServiceDay;
  if (modes.includes('bus') && !hasTimetable) {
    return {
      code: 'date_outside_timetable',
      detail: `Date ${formatServiceDay(serviceDay)} is outside the timetable, ${formatServiceDay(firstServiceDay)} to ${formatServiceDay(lastServiceDay)}`,
    };
  }
  return undefined;
}
