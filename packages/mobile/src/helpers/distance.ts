import type { MapPoint } from '../device/MapView';

const METRES_PER_DEGREE = 111_195;

/** Equirectangular approximation, which suits distances within one region. */
export function calculateDistanceMetres(from: MapPoint, to: MapPoint): number {
  const meanLatitudeRadians = ((from.lat + to.lat) / 2) * (Math.PI / 180);
  const east = (to.lon - from.lon) * Math.cos(meanLatitudeRadians);
  return Math.hypot(east, to.lat - from.lat) * METRES_PER_DEGREE;
}
