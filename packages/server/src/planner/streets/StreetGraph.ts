// The street network as plain data. A node is a junction or a dead end, and an
// edge is the part of a way between two nodes. Edge `e` has two directed arcs:
// `2e` follows its points, and `2e + 1` runs against them.
import type { PolylineColumns } from '../geometry/polyline.js';

export type StreetMode = 'walk' | 'bike';

/** The polyline columns hold one polyline per edge. */
export interface StreetGraph extends PolylineColumns {
  nodeCount: number;
  /** The arcs that leave node `n` are in `nodeArcs` from `[n]` up to `[n + 1]`. */
  nodeArcOffsets: Int32Array;
  nodeArcs: Int32Array;
  /** The node at which each arc ends. */
  arcHeads: Int32Array;
  /** Infinity where the mode may not use the arc. */
  arcSeconds: Record<StreetMode, Float32Array>;
  edgeMetres: Float32Array;
  edgeNames: (string | null)[];
  /** Indexes into WAY_KINDS. */
  edgeKinds: Uint8Array;
}

export function getForwardArc(edge: number): number {
  return edge * 2;
}

export function getOppositeArc(arc: number): number {
  return arc ^ 1;
}

export function getArcEdge(arc: number): number {
  return arc >> 1;
}

export function isForwardArc(arc: number): boolean {
  return arc % 2 === 0;
}

/** Returns the index of the point at which `arc` ends. */
export function getHeadPointIndex(graph: StreetGraph, arc: number): number {
  const edge = getArcEdge(arc);
  return isForwardArc(arc)
    ? graph.pointOffsets[edge + 1]! - 1
    : graph.pointOffsets[edge]!;
}

export function isEdgeEnd(
  { arcHeads }: StreetGraph,
  edge: number,
  node: number
): boolean {
  const arc = getForwardArc(edge);
  return arcHeads[arc] === node || arcHeads[getOppositeArc(arc)] === node;
}

export function isEdgeOpen(
  graph: StreetGraph,
  mode: StreetMode,
  edge: number
): boolean {
  const seconds = graph.arcSeconds[mode];
  const arc = getForwardArc(edge);
  return seconds[arc]! < Infinity || seconds[getOppositeArc(arc)]! < Infinity;
}
