import KDBush from 'kdbush';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../geometry/distance.js';
import type { Timetable } from './Timetable.js';

const DENSITY_RADIUS_METRES = 800;

export interface ServiceArea {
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

function findDensestStop(stops: ServedStop[]): Coordinates {
  const lonScale = Math.cos(stops[0]!.lat * RADIANS_PER_DEGREE);
  const radiusDegrees = DENSITY_RADIUS_METRES / METRES_PER_DEGREE;
  const tree = new KDBush(stops.length);
  for (const stop of stops) tree.add(stop.lon * lonScale, stop.lat);
  tree.finish();

  const densities = stops.map(stop =>
    tree
      .within(stop.lon * lonScale, stop.lat, radiusDegrees)
      .reduce((sum, index) => sum + stops[index]!.stopTimeCount, 0)
  );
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
