import polyline from '@mapbox/polyline';
import type { Coordinates } from '../geometry/distance.js';

interface NamedPoint extends Coordinates {
  name: string | null;
}

/** Returns the fields that say where a leg of any mode goes. */
export function describeCourse(
  from: NamedPoint,
  to: NamedPoint,
  points: Coordinates[]
) {
  return {
    fromName: from.name,
    toName: to.name,
    from: { lat: from.lat, lon: from.lon },
    to: { lat: to.lat, lon: to.lon },
    geometry: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
  };
}
