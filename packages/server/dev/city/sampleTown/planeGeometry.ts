// Geometry on the town's plane, in metres east and north of its main square.
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../../src/planner/geometry/distance.js';

export type Point = readonly [east: number, north: number];

export interface Segment {
  from: Point;
  to: Point;
}

const ORIGIN: Coordinates = { lat: 45.86, lon: 24.96 };
const CROSSING_TOLERANCE = 1e-6;

export function toCoordinates([east, north]: Point): Coordinates {
  const longitudeScale = Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);
  const lat = ORIGIN.lat + north / METRES_PER_DEGREE;
  const lon = ORIGIN.lon + east / METRES_PER_DEGREE / longitudeScale;
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** Equal for points that coincide to a tenth of a metre. */
export function getPointKey([east, north]: Point): string {
  return `${Math.round(east * 10)},${Math.round(north * 10)}`;
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Radians anticlockwise from east. */
export function getHeading({ from, to }: Segment): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

/** Moves `forward` metres along `heading` and `left` metres across it. */
export function movePoint(
  [east, north]: Point,
  heading: number,
  forward: number,
  left = 0
): Point {
  const [cosine, sine] = [Math.cos(heading), Math.sin(heading)];
  return [
    east + forward * cosine - left * sine,
    north + forward * sine + left * cosine,
  ];
}

export function listSegments(points: readonly Point[]): Segment[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    return to ? [{ from, to }] : [];
  });
}

export function getLength(points: Point[]): number {
  return listSegments(points).reduce(
    (sum, { from, to }) => sum + getDistance(from, to),
    0
  );
}

export function offsetLine(points: Point[], left: number): Point[] {
  return points.map((point, index) => {
    const from = points[index - 1] ?? point;
    const to = points[index + 1] ?? point;
    return movePoint(point, getHeading({ from, to }), 0, left);
  });
}

/** Returns the outline of a band along the line. */
export function widenLine(points: Point[], halfWidth: number): Point[] {
  const rightEdge = offsetLine(points, -halfWidth).reverse();
  return [...offsetLine(points, halfWidth), ...rightEdge];
}

/** Returns positions along the line, `getSpacing()` metres apart. */
export function sampleLine(points: Point[], getSpacing: (at: Point) => number) {
  const samples: { point: Point; heading: number }[] = [];
  let offset: number | undefined;
  for (const segment of listSegments(points)) {
    const length = getDistance(segment.from, segment.to);
    const heading = getHeading(segment);
    offset ??= getSpacing(segment.from);
    for (; offset < length; offset += getSpacing(segment.from)) {
      samples.push({
        point: movePoint(segment.from, heading, offset),
        heading,
      });
    }
    offset -= length;
  }
  return samples;
}

export function findNearestPoint(points: Point[], target: Point): Point {
  return points.reduce((nearest, point) =>
    getDistance(point, target) < getDistance(nearest, target) ? point : nearest
  );
}

export function findCrossing(
  first: Segment,
  second: Segment
): Point | undefined {
  const [x, y] = first.from;
  const [firstX, firstY] = [first.to[0] - x, first.to[1] - y];
  const [gapX, gapY] = [second.from[0] - x, second.from[1] - y];
  const secondX = second.to[0] - second.from[0];
  const secondY = second.to[1] - second.from[1];
  const determinant = firstX * secondY - firstY * secondX;
  const firstFraction = (gapX * secondY - gapY * secondX) / determinant;
  const secondFraction = (gapX * firstY - gapY * firstX) / determinant;
  const isOnBoth = [firstFraction, secondFraction].every(
    fraction => Math.abs(fraction - 0.5) <= 0.5 + CROSSING_TOLERANCE
  );
  return isOnBoth
    ? [x + firstX * firstFraction, y + firstY * firstFraction]
    : undefined;
}
