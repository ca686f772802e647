import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from './distance.js';

/** GeoJSON `[lon, lat]` positions; the last one repeats the first. */
export type Ring = [number, number][];

/** Ray casting: a point is inside if a ray from it crosses an odd number of edges. */
function isInsideRing({ lat, lon }: Coordinates, ring: Ring): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const [fromLon, fromLat] = ring[index - 1]!;
    const [toLon, toLat] = ring[index]!;
    if (fromLat > lat === toLat > lat) continue;
    const fraction = (lat - fromLat) / (toLat - fromLat);
    if (lon < fromLon + fraction * (toLon - fromLon)) isInside = !isInside;
  }
  return isInside;
}

export function isInsidePolygon(
  point: Coordinates,
  [outerRing = [], ...holes]: Ring[]
): boolean {
  return (
    isInsideRing(point, outerRing) &&
    !holes.some(hole => isInsideRing(point, hole))
  );
}

/** Returns the distance to the nearest edge, from inside or outside. */
export function calculateRingDistanceMetres(
  { lat, lon }: Coordinates,
  ring: Ring
): number {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let minSquaredDistance = Infinity;
  for (let index = 1; index < ring.length; index++) {
    const [fromLon, fromLat] = ring[index - 1]!;
    const [toLon, toLat] = ring[index]!;
    const pointX = (lon - fromLon) * lonScale;
    const pointY = lat - fromLat;
    const edgeX = (toLon - fromLon) * lonScale;
    const edgeY = toLat - fromLat;
    const projection =
      (pointX * edgeX + pointY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    minSquaredDistance = Math.min(
      minSquaredDistance,
      (pointX - fraction * edgeX) ** 2 + (pointY - fraction * edgeY) ** 2
    );
  }
  return Math.sqrt(minSquaredDistance) * METRES_PER_DEGREE;
}
