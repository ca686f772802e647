import {
  calculateLengthMetres,
  type PolylineColumns,
} from '../geometry/polyline.js';
import { calculateOffsets, groupIndexes } from '../groupIndexes.js';
import type { OsmData } from '../osm/osmData.js';
import { closeIslands } from './closeIslands.js';
import { nameSidewalks } from './nameSidewalks.js';
import { splitWays, type WaySection } from './splitWays.js';
import {
  getOppositeArc,
  type StreetGraph,
  type StreetMode,
} from './StreetGraph.js';
import { WAY_KINDS } from './StreetStep.js';
import { getWayKind, getWaySpeeds } from './wayRules.js';

function buildPolylines(sections: WaySection[]): PolylineColumns {
  const points = sections.flatMap(section => section.nodes);
  return {
    pointOffsets: calculateOffsets(sections.map(({ nodes }) => nodes.length)),
    lats: Float64Array.from(points, point => point.lat),
    lons: Float64Array.from(points, point => point.lon),
  };
}

function buildAdjacency(sections: WaySection[]) {
  const tailIds = sections.flatMap(({ nodes }) => [
    nodes[0]!.id,
    nodes.at(-1)!.id,
  ]);
  const nodesById = new Map(
    [...new Set(tailIds)].map((id, node) => [id, node])
  );
  const arcTails = Int32Array.from(tailIds, id => nodesById.get(id)!);
  const { offsets, indexes } = groupIndexes(arcTails, nodesById.size);
  return {
    nodeCount: nodesById.size,
    nodeArcOffsets: offsets,
    nodeArcs: indexes,
    arcHeads: arcTails.map((_tail, arc) => arcTails[getOppositeArc(arc)]!),
  };
}

function calculateArcSeconds(
  sections: WaySection[],
  edgeMetres: Float32Array,
  mode: StreetMode
): Float32Array {
  return Float32Array.from(
    sections.flatMap(({ tags }, edge) =>
      getWaySpeeds(tags, mode).map(speed =>
        speed > 0 ? edgeMetres[edge]! / speed : Infinity
      )
    )
  );
}

/** Returns undefined if `osm` has no way that can be walked or cycled. */
export function buildStreetGraph(osm: OsmData): StreetGraph | undefined {
  const sections = splitWays(osm);
  if (sections.length === 0) return undefined;

  const edgeMetres = Float32Array.from(sections, ({ nodes }) =>
    calculateLengthMetres(nodes)
  );
  const graph: StreetGraph = {
    ...buildPolylines(sections),
    ...buildAdjacency(sections),
    arcSeconds: {
      walk: calculateArcSeconds(sections, edgeMetres, 'walk'),
      bike: calculateArcSeconds(sections, edgeMetres, 'bike'),
    },
    edgeMetres,
    edgeNames: sections.map(({ tags }) => tags.name ?? null),
    edgeKinds: Uint8Array.from(sections, ({ tags }) =>
      WAY_KINDS.indexOf(getWayKind(tags))
    ),
  };
  closeIslands(graph, 'walk');
  closeIslands(graph, 'bike');
  return { ...graph, edgeNames: nameSidewalks(graph) };
}
