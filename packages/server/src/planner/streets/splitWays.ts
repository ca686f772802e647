import type { OsmData, OsmNode, OsmTags, OsmWay } from '../osm/osmData.js';
import { isRoutableWay } from './wayRules.js';

/** At least two consecutive nodes of a way, with no junction between the ends. */
export interface WaySection {
  nodes: OsmNode[];
  tags: OsmTags;
}

function findJunctionIds(ways: OsmWay[]): Set<number> {
  const visitedIds = new Set<number>();
  const junctionIds = new Set<number>();
  for (const way of ways) {
    for (const nodeId of way.nodeIds) {
      if (visitedIds.has(nodeId)) junctionIds.add(nodeId);
      visitedIds.add(nodeId);
    }
  }
  return junctionIds;
}

function splitWay(osm: OsmData, way: OsmWay, junctionIds: Set<number>) {
  const nodeLists: OsmNode[][] = [[]];
  for (const nodeId of way.nodeIds) {
    const node = osm.nodes.get(nodeId);
    if (!node) {
      // Joining the neighbours of a missing node would invent a street.
      nodeLists.push([]);
      continue;
    }
    nodeLists.at(-1)!.push(node);
    if (junctionIds.has(nodeId)) nodeLists.push([node]);
  }
  return nodeLists
    .filter(nodes => nodes.length >= 2)
    .map(nodes => ({ nodes, tags: way.tags }));
}

/** Splits the ways that can be walked or cycled at junctions and missing nodes. */
export function splitWays(osm: OsmData): WaySection[] {
  const ways = [...osm.ways.values()].filter(way => isRoutableWay(way.tags));
  const junctionIds = findJunctionIds(ways);
  return ways.flatMap(way => splitWay(osm, way, junctionIds));
}
