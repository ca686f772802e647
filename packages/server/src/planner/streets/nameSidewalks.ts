// Sidewalks and cycle tracks that are mapped as ways of their own have no name.
// Directions call them by the street that they follow.
import { getPoint } from '../geometry/polyline.js';
import { calculateBearing, calculateTurnAngle } from './bearing.js';
import { EdgeIndex } from './EdgeIndex.js';
import type { StreetGraph } from './StreetGraph.js';
import { WAY_KINDS } from './StreetStep.js';

const MAX_GAP_METRES = 25;
const MAX_ANGLE_DEGREES = 25;

function getEdgeBearing(graph: StreetGraph, edge: number): number {
  return calculateBearing(
    getPoint(graph, graph.pointOffsets[edge]!),
    getPoint(graph, graph.pointOffsets[edge + 1]! - 1)
  );
}

function areParallel(graph: StreetGraph, edge: number, otherEdge: number) {
  const angle = Math.abs(
    calculateTurnAngle(
      getEdgeBearing(graph, edge),
      getEdgeBearing(graph, otherEdge)
    )
  );
  return Math.min(angle, 180 - angle) <= MAX_ANGLE_DEGREES;
}

/** Returns the centre of the edge's middle segment. */
function getMidpoint({ pointOffsets, lats, lons }: StreetGraph, edge: number) {
  const index = Math.floor((pointOffsets[edge]! + pointOffsets[edge + 1]!) / 2);
  return {
    lat: (lats[index - 1]! + lats[index]!) / 2,
    lon: (lons[index - 1]! + lons[index]!) / 2,
  };
}

/** Returns the graph's edge names, with those of sidewalks filled in. */
export function nameSidewalks(graph: StreetGraph): (string | null)[] {
  const { edgeNames, edgeKinds } = graph;
  const edgeIndex = new EdgeIndex(graph);
  const getKind = (edge: number) => WAY_KINDS[edgeKinds[edge]!];

  return edgeNames.map((name, edge) => {
    const isPath = getKind(edge) === 'path' || getKind(edge) === 'cycleway';
    if (name !== null || !isPath) return name;
    const street = edgeIndex.snapPoint(
      getMidpoint(graph, edge),
      MAX_GAP_METRES,
      otherEdge =>
        edgeNames[otherEdge] !== null &&
        getKind(otherEdge) === 'street' &&
        areParallel(graph, edge, otherEdge)
    );
    return street ? edgeNames[street.edge]! : null;
  });
}
