import {
  calculateDistanceMetres,
  type Coordinates,
} from '../geometry/distance.js';
import { PointIndex } from '../geometry/PointIndex.js';
import type { Timetable } from './Timetable.js';

const DENSITY_RADIUS_METRES = 800;

interface ServiceArea {
  /** The stop with the most stop times within walking distance. */
  centre: Coordinates;
  /** Encloses every served stop. */
  bounds: { south: number; west: number; north: number; east: number };
}

interface ServedStop extends Coordinates {
  stopTimeCount: number;
}

function listServedStops({ stops, stopTimes }: Timetable): ServedStop[] {
  const counts = new Int32Array(stops.length);
  for (const stopIndex of stopTimes.stopIndexes) counts[stopIndex]! += 1;
  return stops
    .map(({ lat, lon }, index) => ({ lat, lon, stopTimeCount: counts[index]! }))
    .filter(stop => stop.stopTimeCount > 0);
}

/** Counts the stop times around `centre`, each the less the farther away it is. */
function calculateDensity(index: PointIndex<ServedStop>, centre: Coordinates) {
  let density = 0;
  for (const stop of index.findNearbyPoints(centre, DENSITY_RADIUS_METRES)) {
    const metres = calculateDistanceMetres(centre, stop);
    density +=
      stop.stopTimeCount * Math.max(0, 1 - metres / DENSITY_RADIUS_METRES);
  }
  return density;
}

function findDensestStop(stops: ServedStop[]): Coordinates {
  const index = new PointIndex(stops);
  const densities = stops.map(stop => calculateDensity(index, stop));
  const { lat, lon } = stops[densities.indexOf(Math.max(...densities))]!;
  return { lat, lon };
}

export function calculateServiceArea(timetable: Timetable): ServiceArea {
  const stops = listServedStops(timetable);
  const lats = stops.map(stop => stop.lat);
  const lons = stops.map(stop => stop.lon);
  return {
    centre: findDensestStop(stops),
    bounds: {
      south: Math.min(...lats),
      west: Math.min(...lons),
      north: Math.max(...lats),
      east: Math.max(...lons),
    },
  };
}
