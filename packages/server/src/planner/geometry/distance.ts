export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METRES = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** Equirectangular approximation, which suits distances within one region. */
export function calculateDistanceMetres(
  from: Coordinates,
  to: Coordinates
): number {
  const meanLatitude = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  const east = (to.lon - from.lon) * Math.cos(meanLatitude);
  const north = to.lat - from.lat;
  return Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
}
