// An OpenStreetMap extract in memory.
import type { Coordinates } from '../geometry/distance.js';

export type OsmTags = Readonly<Record<string, string | undefined>>;

export interface OsmNode extends Coordinates {
  id: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  /** An extract that is cut at a boundary lacks some of these nodes. */
  nodeIds: number[];
  tags: OsmTags;
}

interface OsmMember {
  /** `node`, `way` or `relation`. */
  type: string;
  ref: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: OsmTags;
}

export interface OsmData {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}

export function createOsmData(): OsmData {
  return { nodes: new Map(), ways: new Map(), relations: [] };
}

/** Returns the way's nodes in order, without those that `osm` lacks. */
export function getWayNodes(osm: OsmData, way: OsmWay): OsmNode[] {
  return way.nodeIds.flatMap(nodeId => osm.nodes.get(nodeId) ?? []);
}

/** Returns the relation's member ways in `role`, without those that `osm` lacks. */
export function getMemberWays(
  osm: OsmData,
  relation: OsmRelation,
  role: string
): OsmWay[] {
  return relation.members
    .filter(member => member.type === 'way' && member.role === role)
    .flatMap(member => osm.ways.get(member.ref) ?? []);
}
