// Seeded journey requests and bike stations for the Brașov reference data.
import { addMilliseconds, HOUR_MS } from '../../src/helpers/time.js';
import type { BikeStation } from '../../src/integrations/bikes/BikeStation.js';
import { readGtfsFeed } from '../../src/integrations/gtfs/readGtfsFeed.js';
import { calculateDistanceMetres } from '../../src/planner/geometry/distance.js';
import type { JourneyRequest } from '../../src/planner/journeys/Journey.js';
import type { Timetable } from '../../src/planner/timetable/Timetable.js';
import { getReferencePath } from './referenceDirectory.js';
import { createSeededRandom } from './seededRandom.js';
import { createStation } from './testStreets.js';

const CENTRE = { lat: 45.655, lon: 25.605 };
const STATION_AREA_RADIUS_METRES = 3500;
const STATION_SPACING_METRES = 550;
const ENDPOINT_SPREAD_DEGREES = 0.006;

export function readBrasovTimetable(): Promise<Timetable> {
  return readGtfsFeed(getReferencePath('data/brasov/gtfs.zip'), {
    excludedRoutePattern: /^TE/,
  });
}

/** The city has no station feed, so these stand at well-spaced central stops. */
export function generateStations({ stops }: Timetable): BikeStation[] {
  const stations: BikeStation[] = [];
  for (const stop of stops) {
    const isCentral =
      calculateDistanceMetres(stop, CENTRE) < STATION_AREA_RADIUS_METRES;
    const isApart = stations.every(
      other => calculateDistanceMetres(stop, other) > STATION_SPACING_METRES
    );
    if (isCentral && isApart) stations.push(createStation(stop.id, stop));
  }
  return stations;
}

/** Returns all-mode requests between points near stops, on a Monday from 05:00 to midnight. */
export function generateRequests(
  { stops }: Timetable,
  requestCount: number
): JourneyRequest[] {
  const getRandom = createSeededRandom('journeys');
  const getOffset = () => (getRandom() - 0.5) * ENDPOINT_SPREAD_DEGREES;
  const pickPoint = () => {
    const { lat, lon } =
      stops[Math.floor(getRandom() * stops.length)] ?? CENTRE;
    return { lat: lat + getOffset(), lon: lon + getOffset() };
  };
  return Array.from({ length: requestCount }, (_value, index) => ({
    from: pickPoint(),
    to: pickPoint(),
    time: addMilliseconds(
      new Date('2027-01-11T05:00:00+02:00'),
      getRandom() * 19 * HOUR_MS
    ),
    arriveBy: index % 4 === 0,
    modes: ['bus', 'bike', 'walk'],
  }));
}
