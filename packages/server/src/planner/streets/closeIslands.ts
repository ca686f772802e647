import {
  getOppositeArc,
  type StreetGraph,
  type StreetMode,
} from './StreetGraph.js';

/** Returns the `candidates` that are reachable from `seed` over open arcs. */
function collectReachableNodes(
  { nodeArcOffsets, nodeArcs, arcHeads }: StreetGraph,
  seed: number,
  candidates: Set<number>,
  isArcOpen: (arc: number) => boolean
): Set<number> {
  const reached = new Set([seed]);
  // A Set iterates over the entries added meanwhile, so it is also the queue.
  for (const node of reached) {
    const endIndex = nodeArcOffsets[node + 1]!;
    for (let index = nodeArcOffsets[node]!; index < endIndex; index++) {
      const arc = nodeArcs[index]!;
      const head = arcHeads[arc]!;
      if (isArcOpen(arc) && candidates.has(head)) reached.add(head);
    }
  }
  return reached;
}

function findLargestComponent(graph: StreetGraph, arcSeconds: Float32Array) {
  const isArcOpen = (arc: number) => arcSeconds[arc]! < Infinity;
  const unassigned = new Set(graph.arcHeads);
  let largest = new Set<number>();
  for (const seed of unassigned) {
    if (unassigned.size <= largest.size) break;
    const successors = collectReachableNodes(
      graph,
      seed,
      unassigned,
      isArcOpen
    );
    const component = collectReachableNodes(graph, seed, successors, arc =>
      isArcOpen(getOppositeArc(arc))
    );
    for (const node of component) unassigned.delete(node);
    if (component.size > largest.size) largest = component;
  }
  return largest;
}

/**
 * Closes every arc outside the mode's largest strongly connected component, so
 * that a path exists between any two points that snap to an open edge.
 */
export function closeIslands(graph: StreetGraph, mode: StreetMode): void {
  const arcSeconds = graph.arcSeconds[mode];
  const component = findLargestComponent(graph, arcSeconds);
  graph.arcHeads.forEach((head, arc) => {
    if (component.has(head)) return;
    arcSeconds[arc] = Infinity;
    arcSeconds[getOppositeArc(arc)] = Infinity;
  });
}
