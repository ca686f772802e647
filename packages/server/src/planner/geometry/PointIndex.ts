import KDBush from 'kdbush';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from './distance.js';

/** Returns the box that encloses the circle of `radiusMetres` around `centre`. */
export function calculateSearchBox(
  { lat, lon }: Coordinates,
  radiusMetres: number
): [west: number, south: number, east: number, north: number] {
  const latRadius = radiusMetres / METRES_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius];
}

export class PointIndex<Point extends Coordinates> {
  private readonly tree: KDBush;

  constructor(readonly points: readonly Point[]) {
    this.tree = new KDBush(points.length);
    for (const { lat, lon } of points) this.tree.add(lon, lat);
    this.tree.finish();
  }

  /** Returns the points in the search box, whose corners exceed `radiusMetres`. */
  findNearbyPoints(centre: Coordinates, radiusMetres: number): Point[] {
    return this.tree
      .range(...calculateSearchBox(centre, radiusMetres))
      .map(index => this.points[index]!);
  }
}
