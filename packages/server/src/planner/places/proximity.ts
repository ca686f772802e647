import {
  calculateDistanceMetres,
  type Coordinates,
} from '../geometry/distance.js';
import type { PointIndex } from '../geometry/PointIndex.js';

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

export function findNearestInIndex<Item extends Coordinates>(
  index: PointIndex<Item>,
  origin: Coordinates,
  maxDistanceMetres: number
): Item | undefined {
  const candidates = index.findNearbyPoints(origin, maxDistanceMetres);
  return findNearest(candidates, origin, maxDistanceMetres);
}

/** `points` must not be empty. */
export function calculateCentre(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lon: points.reduce((sum, point) => sum + point.lon, 0) / points.length,
  };
}
