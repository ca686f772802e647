// Places simulated stations beside a city's busiest stops, densest at its centre.
import {
  calculateDistanceMetres,
  METRES_PER_DEGREE,
  type Coordinates,
} from '../../src/planner/geometry/distance.js';
import { createSeededRandom } from '../../test/support/seededRandom.js';
import type { StationDefinition } from './fleet.js';

const MAX_STATION_COUNT = 60;
const SERVICE_RADIUS_METRES = 4500;
const CENTRE_SPACING_METRES = 300;
const SPACING_GROWTH_PER_METRE = 0.08;
const STOP_OFFSET_METRES = 70;

// By distance from the centre, so that every state of a pin appears near it.
const EXCEPTIONS_BY_INDEX: Record<number, Partial<StationDefinition>> = {
  3: { bikeCount: 1 },
  4: { isOpen: false, bikeCount: 0 },
  6: { bikeCount: 0 },
  7: { capacity: 12, bikeCount: 12 },
  8: { reportAgeMinutes: 12 },
};

interface Stop extends Coordinates {
  name: string;
  departureCount: number;
}

function selectStops(stops: readonly Stop[], centre: Coordinates): Stop[] {
  const getRadius = (stop: Stop) => calculateDistanceMetres(centre, stop);
  const candidates = stops
    .filter(stop => getRadius(stop) <= SERVICE_RADIUS_METRES)
    .sort((left, right) => right.departureCount - left.departureCount);

  const selectedStops: Stop[] = [];
  for (const candidate of candidates) {
    const spacingMetres =
      CENTRE_SPACING_METRES + getRadius(candidate) * SPACING_GROWTH_PER_METRE;
    const isCovered = selectedStops.some(
      stop =>
        stop.name === candidate.name ||
        calculateDistanceMetres(stop, candidate) < spacingMetres
    );
    if (!isCovered) selectedStops.push(candidate);
  }
  return selectedStops
    .sort((left, right) => getRadius(left) - getRadius(right))
    .slice(0, MAX_STATION_COUNT);
}

export function layOutStations(
  stops: readonly Stop[],
  centre: Coordinates
): StationDefinition[] {
  return selectStops(stops, centre).map((stop, index) => {
    const getRandom = createSeededRandom(stop.name);
    const capacity = 10 + 2 * Math.floor(getRandom() * 6);
    return {
      stationId: `station-${index + 1}`,
      name: stop.name,
      lat: stop.lat + STOP_OFFSET_METRES / METRES_PER_DEGREE,
      lon: stop.lon,
      capacity,
      bikeCount: Math.round(capacity * (0.3 + getRandom() * 0.45)),
      isOpen: true,
      reportAgeMinutes: 0,
      ...EXCEPTIONS_BY_INDEX[index],
    };
  });
}
