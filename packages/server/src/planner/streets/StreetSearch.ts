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
  isEdgeEnd,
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
interface PathEnd {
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
      this.labelHead(
        this.extendPath(NO_NODE, arc, 1 - getArcFraction(arc, source))
      );
    }
    let limitSeconds = this.getLimitSeconds();
    while (this.queue.length > 0 && this.queue.peekValue()! <= limitSeconds) {
      const node = this.queue.pop()!;
      this.expandNode(node);
      if (goal && isEdgeEnd(this.graph, goal.edge, node))
        limitSeconds = this.getLimitSeconds();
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

  private getLimitSeconds(): number {
    const { maxSeconds, goal } = this.options;
    return goal
      ? Math.min(maxSeconds, this.getPathEnd(goal).seconds)
      : maxSeconds;
  }

  private getArcSeconds(arc: number): number {
    return this.arcSeconds[
      this.options.isReversed ? getOppositeArc(arc) : arc
    ]!;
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
      seconds += fraction * this.getArcSeconds(arc);
      metres += fraction * this.graph.edgeMetres[getArcEdge(arc)]!;
    }
    return { seconds, metres, arc, node };
  }

  private expandNode(node: number): void {
    const { nodeArcOffsets, nodeArcs, arcHeads } = this.graph;
    const { seconds } = this;
    const endIndex = nodeArcOffsets[node + 1]!;
    for (let index = nodeArcOffsets[node]!; index < endIndex; index++) {
      const arc = nodeArcs[index]!;
      if (seconds[node]! + this.getArcSeconds(arc) < seconds[arcHeads[arc]!]!) {
        this.labelHead(this.extendPath(node, arc, 1));
      }
    }
  }

  /** Labels and queues the node at which the path ends, unless it has a quicker one. */
  private labelHead({ seconds, metres, arc, node }: PathEnd): void {
    const head = this.graph.arcHeads[arc]!;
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
