// Dijkstra's algorithm from a position on an edge; with a goal it is A*.
import FlatQueue from 'flatqueue';
import { calculateDistanceMetres } from '../geometry/distance.js';
import { getPoint } from '../geometry/polyline.js';
import type { Snap } from './EdgeIndex.js';
import {
  getArcEdge,
  getForwardArc,
  getHeadPointIndex,
  getOppositeArc,
  isForwardArc,
  type StreetGraph,
  type StreetMode,
} from './StreetGraph.js';
import { MAX_SPEEDS } from './wayRules.js';

const NO_NODE = -1;

interface SearchOptions {
  source: Snap;
  maxSeconds: number;
  /** Measures the paths that end at `source`, not those that start there. */
  isReversed?: boolean;
  /** Stops the search once the path to this position is known. */
  goal?: Snap;
}

/** A path's totals, and its last arc with the node at which that arc starts. */
export interface PathEnd {
  seconds: number;
  metres: number;
  arc: number;
  /** NO_NODE if the path starts part-way along `arc`. */
  node: number;
}

/** Returns the share of `arc` that lies before `snap`. */
function getArcFraction(arc: number, snap: Snap): number {
  return isForwardArc(arc) ? snap.fraction : 1 - snap.fraction;
}

/** Keeps the labels of its last run, and reuses their memory for the next. */
export class StreetSearch {
  private readonly arcSeconds: Float32Array;
  private readonly maxSpeed: number;
  private readonly seconds: Float64Array;
  private readonly metres: Float64Array;
  private readonly parentArcs: Int32Array;
  private readonly parentNodes: Int32Array;
  private readonly reachedNodes: number[] = [];
  private readonly queue = new FlatQueue<number>();
  private options!: SearchOptions;

  constructor(
    private readonly graph: StreetGraph,
    mode: StreetMode
  ) {
    this.arcSeconds = graph.arcSeconds[mode];
    this.maxSpeed = MAX_SPEEDS[mode];
    this.seconds = new Float64Array(graph.nodeCount).fill(Infinity);
    this.metres = new Float64Array(graph.nodeCount);
    this.parentArcs = new Int32Array(graph.nodeCount);
    this.parentNodes = new Int32Array(graph.nodeCount);
  }

  runSearch({ source, maxSeconds, isReversed, goal }: SearchOptions): void {
    this.options = { source, maxSeconds, isReversed, goal };
    for (const node of this.reachedNodes) this.seconds[node] = Infinity;
    this.reachedNodes.length = 0;
    this.queue.clear();

    const sourceArc = getForwardArc(source.edge);
    for (const arc of [sourceArc, getOppositeArc(sourceArc)]) {
      this.relaxArc(NO_NODE, arc, 1 - getArcFraction(arc, source));
    }
    let limitSeconds = maxSeconds;
    while (this.queue.length > 0 && this.queue.peekValue()! <= limitSeconds) {
      this.expandNode(this.queue.pop()!);
      if (goal) {
        limitSeconds = Math.min(limitSeconds, this.getPathEnd(goal).seconds);
      }
    }
  }

  /** The result is the quickest path only if it is within the run's `maxSeconds`. */
  getPathEnd(target: Snap): PathEnd {
    const arc = getForwardArc(target.edge);
    const forward = this.getPathEndAlong(arc, target);
    const backward = this.getPathEndAlong(getOppositeArc(arc), target);
    return forward.seconds <= backward.seconds ? forward : backward;
  }

  /** Returns the path's arcs in order. It covers the first and last only in part. */
  listPathArcs(end: PathEnd): number[] {
    const arcs = [end.arc];
    for (
      let node = end.node;
      node !== NO_NODE;
      node = this.parentNodes[node]!
    ) {
      arcs.push(this.parentArcs[node]!);
    }
    return arcs.reverse();
  }

  private getPathEndAlong(arc: number, target: Snap): PathEnd {
    const { source } = this.options;
    const fraction = getArcFraction(arc, target);
    const sourceFraction = getArcFraction(arc, source);
    if (source.edge === target.edge && sourceFraction <= fraction) {
      return this.extendPath(NO_NODE, arc, fraction - sourceFraction);
    }
    const tail = this.graph.arcHeads[getOppositeArc(arc)]!;
    return this.extendPath(tail, arc, fraction);
  }

  private extendPath(node: number, arc: number, fraction: number): PathEnd {
    let seconds = node === NO_NODE ? 0 : this.seconds[node]!;
    let metres = node === NO_NODE ? 0 : this.metres[node]!;
    // An empty part of a closed arc costs nothing.
    if (fraction > 0) {
      const travelledArc = this.options.isReversed ? getOppositeArc(arc) : arc;
      seconds += fraction * this.arcSeconds[travelledArc]!;
      metres += fraction * this.graph.edgeMetres[getArcEdge(arc)]!;
    }
    return { seconds, metres, arc, node };
  }

  private expandNode(node: number): void {
    const { nodeArcOffsets, nodeArcs } = this.graph;
    const endIndex = nodeArcOffsets[node + 1]!;
    for (let index = nodeArcOffsets[node]!; index < endIndex; index++) {
      this.relaxArc(node, nodeArcs[index]!, 1);
    }
  }

  private relaxArc(node: number, arc: number, fraction: number): void {
    const head = this.graph.arcHeads[arc]!;
    const { seconds, metres } = this.extendPath(node, arc, fraction);
    if (seconds >= this.seconds[head]!) return;

    if (this.seconds[head] === Infinity) this.reachedNodes.push(head);
    this.seconds[head] = seconds;
    this.metres[head] = metres;
    this.parentArcs[head] = arc;
    this.parentNodes[head] = node;
    this.queue.push(head, seconds + this.estimateRemainingSeconds(arc));
  }

  /** The A* heuristic: a lower bound on the time from the arc's head to the goal. */
  private estimateRemainingSeconds(arc: number): number {
    const { goal } = this.options;
    if (!goal) return 0;
    const head = getPoint(this.graph, getHeadPointIndex(this.graph, arc));
    return calculateDistanceMetres(head, goal) / this.maxSpeed;
  }
}
