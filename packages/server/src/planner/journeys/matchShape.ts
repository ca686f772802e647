// Finds where a trip's stops lie on its shape. A loop passes a stop twice, so
// the nearest point is not enough: the matches must also follow the stops' order.
import type { Coordinates } from '../geometry/distance.js';
import {
  projectOntoSegment,
  type PolylineColumns,
  type Projection,
} from '../geometry/polyline.js';

/** The best matches of the stops so far, by the segment on which the last of them lies. */
interface MatchTable {
  totalGaps: Float64Array;
  fractions: Float64Array;
  previousSegments: Int32Array;
}

function createMatchTable(segmentCount: number): MatchTable {
  return {
    totalGaps: new Float64Array(segmentCount),
    fractions: new Float64Array(segmentCount),
    previousSegments: new Int32Array(segmentCount),
  };
}

function extendMatches(
  previous: MatchTable,
  projectStop: (segment: number) => Projection
): MatchTable {
  const table = createMatchTable(previous.totalGaps.length);
  let earlierGap = Infinity;
  let earlierSegment = 0;
  previous.totalGaps.forEach((previousGap, segment) => {
    const { gapMetres, segmentFraction } = projectStop(segment);
    const sharesSegment =
      previousGap < earlierGap &&
      previous.fractions[segment]! <= segmentFraction;
    table.totalGaps[segment] =
      gapMetres + (sharesSegment ? previousGap : earlierGap);
    table.previousSegments[segment] = sharesSegment ? segment : earlierSegment;
    table.fractions[segment] = segmentFraction;
    if (previousGap < earlierGap) {
      earlierGap = previousGap;
      earlierSegment = segment;
    }
  });
  return table;
}

/**
 * Returns the in-order match with the least total gap, by dynamic programming,
 * or an empty array if the shape allows none.
 */
export function matchStopsToShape(
  shapes: PolylineColumns,
  shapeIndex: number,
  stops: Coordinates[]
): Projection[] {
  const firstPoint = shapes.pointOffsets[shapeIndex]!;
  const pointCount = shapes.pointOffsets[shapeIndex + 1]! - firstPoint;
  const projectStop = (stop: Coordinates, segment: number) =>
    projectOntoSegment(shapes, firstPoint + segment, stop);

  let table = createMatchTable(Math.max(0, pointCount - 1));
  const tables = [];
  for (const stop of stops) {
    table = extendMatches(table, segment => projectStop(stop, segment));
    tables.push(table);
  }
  const leastGap = table.totalGaps.reduce(
    (least, gap) => Math.min(least, gap),
    Infinity
  );
  if (leastGap === Infinity) return [];

  const matches: Projection[] = [];
  let segment = table.totalGaps.indexOf(leastGap);
  for (let index = stops.length - 1; index >= 0; index--) {
    matches.unshift(projectStop(stops[index]!, segment));
    segment = tables[index]!.previousSegments[segment]!;
  }
  return matches;
}
