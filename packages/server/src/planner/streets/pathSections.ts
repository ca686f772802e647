import type { Coordinates } from '../geometry/distance.js';
import { calculateLengthMetres, slicePoints } from '../geometry/polyline.js';
import type { Snap } from './EdgeIndex.js';
import { getArcEdge, isForwardArc, type StreetGraph } from './StreetGraph.js';
import { WAY_KINDS, type WayKind } from './StreetStep.js';

/** A part of a path on one way, with its points in the order of travel. */
export interface PathSection {
  streetName: string | null;
  wayKind: WayKind;
  points: Coordinates[];
  metres: number;
}

/** Returns the edge's points in their stored order, cut at `start` and `end` if given. */
function sliceEdge(graph: StreetGraph, edge: number, start?: Snap, end?: Snap) {
  const points = slicePoints(
    graph,
    start ? start.pointIndex + 1 : graph.pointOffsets[edge]!,
    end ? end.pointIndex + 1 : graph.pointOffsets[edge + 1]!
  );
  if (start) points.unshift(start);
  if (end) points.push(end);
  return points;
}

/** Returns one section per arc of the path from `source` to `target`. */
export function buildPathSections(
  graph: StreetGraph,
  arcs: number[],
  source: Snap,
  target: Snap
): PathSection[] {
  return arcs.map((arc, index) => {
    const edge = getArcEdge(arc);
    const entry = index === 0 ? source : undefined;
    const exit = index === arcs.length - 1 ? target : undefined;
    const points = isForwardArc(arc)
      ? sliceEdge(graph, edge, entry, exit)
      : sliceEdge(graph, edge, exit, entry).reverse();
    return {
      streetName: graph.edgeNames[edge] ?? null,
      wayKind: WAY_KINDS[graph.edgeKinds[edge]!]!,
      points,
      metres: calculateLengthMetres(points),
    };
  });
}
