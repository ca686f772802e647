// Finds where a trip's stops lie on its shape. A loop passes a stop twice, so
// the nearest point is not enough: the matches must also follow the stops' order.
import type { Coordinates } from '../geometry/distance.js';
import {
  projectOntoSegment,
  type PolylineColumns,
  type Projection,
} from '../geometry/polyline.js';

/** Returns the in-order match with the least total gap, by dynamic programming. */
export function matchStopsToShape(
  shapes: PolylineColumns,
  shapeIndex: number,
  stops: Coordinates[]
): Projection[] {
  const firstPoint = shapes.pointOffsets[shapeIndex]!;
  const segmentCount = shapes.pointOffsets[shapeIndex + 1]! - firstPoint - 1;
  if (segmentCount < 1) return [];

  // After each stop, `totalGaps[s]` is the best total with the stops so far on
  // segments up to `s`, and `choices[s]` is that stop's segment in the solution.
  const totalGaps = new Float64Array(segmentCount);
  const choicesByStop = stops.map(stop => {
    const choices = new Int32Array(segmentCount);
    let bestTotal = Infinity;
    let bestSegment = 0;
    for (let segment = 0; segment < segmentCount; segment++) {
      const { gapMetres } = projectOntoSegment(
        shapes,
        firstPoint + segment,
        stop
      );
      if (totalGaps[segment]! + gapMetres < bestTotal) {
        bestTotal = totalGaps[segment]! + gapMetres;
        bestSegment = segment;
      }
      totalGaps[segment] = bestTotal;
      choices[segment] = bestSegment;
    }
    return choices;
  });

  const matches: Projection[] = [];
  let segment = segmentCount - 1;
  for (let index = stops.length - 1; index >= 0; index--) {
    segment = choicesByStop[index]![segment]!;
    matches.unshift(
      projectOntoSegment(shapes, firstPoint + segment, stops[index]!)
    );
  }
  return matches;
}
