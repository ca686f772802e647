import KDBush from 'kdbush';
import {
  calculateDistanceMetres,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../geometry/distance.js';

export function findNearest<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  maxDistanceMetres = Infinity
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestMetres = maxDistanceMetres;
  for (const item of items) {
    const distanceMetres = calculateDistanceMetres(origin, item);
    if (distanceMetres < nearestMetres) {
      nearestItem = item;
      nearestMetres = distanceMetres;
    }
  }
  return nearestItem;
}

/** Returns `findNearest` for `items`, backed by a spatial index. */
export function createNearestFinder<Item extends Coordinates>(
  items: readonly Item[]
) {
  const tree = new KDBush(items.length);
  for (const item of items) tree.add(item.lon, item.lat);
  tree.finish();

  return (origin: Coordinates, maxDistanceMetres: number) => {
    const metresPerLongitudeDegree =
      METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
    const radiusDegrees = maxDistanceMetres / metresPerLongitudeDegree;
    const candidates = tree
      .within(origin.lon, origin.lat, radiusDegrees)
      .map(index => items[index]!);
    return findNearest(candidates, origin, maxDistanceMetres);
  };
}

/** `points` must not be empty. */
export function calculateCenter(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lon: points.reduce((sum, point) => sum + point.lon, 0) / points.length,
  };
}
