// Polylines whose points are stored in columns, such as street edges and trip shapes.
import {
  calculateDistanceMetres,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from './distance.js';

export interface PolylineColumns {
  /** Polyline `i` owns the points from `[i]` up to, not including, `[i + 1]`. */
  pointOffsets: Int32Array;
  lats: Float64Array;
  lons: Float64Array;
}

/** The position on a segment that is nearest to some point. */
export interface Projection extends Coordinates {
  /** The index of the segment's first point. */
  pointIndex: number;
  /** The share of the segment that lies before the position. */
  segmentFraction: number;
  gapMetres: number;
}

export function getPoint(columns: PolylineColumns, index: number): Coordinates {
  return { lat: columns.lats[index]!, lon: columns.lons[index]! };
}

/** Returns the points from `startIndex` up to, not including, `endIndex`. */
export function slicePoints(
  columns: PolylineColumns,
  startIndex: number,
  endIndex: number
): Coordinates[] {
  const points = [];
  for (let index = startIndex; index < endIndex; index++) {
    points.push(getPoint(columns, index));
  }
  return points;
}

/** Returns the part of one polyline from `start` to the later position `end`. */
export function slicePolyline(
  columns: PolylineColumns,
  start: Projection,
  end: Projection
): Coordinates[] {
  return [
    start,
    ...slicePoints(columns, start.pointIndex + 1, end.pointIndex + 1),
    end,
  ];
}

export function projectOntoSegment(
  { lats, lons }: PolylineColumns,
  pointIndex: number,
  point: Coordinates
): Projection {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const startLat = lats[pointIndex]!;
  const startLon = lons[pointIndex]!;
  const segmentX = (lons[pointIndex + 1]! - startLon) * lonScale;
  const segmentY = lats[pointIndex + 1]! - startLat;
  const pointX = (point.lon - startLon) * lonScale;
  const pointY = point.lat - startLat;

  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct = pointX * segmentX + pointY * segmentY;
  const fraction = dotProduct > 0 ? Math.min(1, dotProduct / squaredLength) : 0;
  const gapX = pointX - fraction * segmentX;
  const gapY = pointY - fraction * segmentY;
  return {
    lat: startLat + fraction * segmentY,
    lon: startLon + (fraction * segmentX) / lonScale,
    pointIndex,
    segmentFraction: fraction,
    gapMetres: Math.sqrt(gapX * gapX + gapY * gapY) * METRES_PER_DEGREE,
  };
}

export function projectOntoPolyline(
  columns: PolylineColumns,
  polylineIndex: number,
  point: Coordinates
): Projection {
  const firstIndex = columns.pointOffsets[polylineIndex]!;
  const lastIndex = columns.pointOffsets[polylineIndex + 1]! - 1;
  let nearest = projectOntoSegment(columns, firstIndex, point);
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const projection = projectOntoSegment(columns, index, point);
    if (projection.gapMetres < nearest.gapMetres) nearest = projection;
  }
  return nearest;
}

export function calculateLengthMetres(points: Coordinates[]): number {
  let lengthMetres = 0;
  for (let index = 1; index < points.length; index++) {
    lengthMetres += calculateDistanceMetres(points[index - 1]!, points[index]!);
  }
  return lengthMetres;
}
