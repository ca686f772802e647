import { IndexSet } from './IndexSet.js';
import type { Network } from './Network.js';

/** The paper's Q: the routes to scan, each from its first marked stop. */
export class RouteQueue {
  readonly routeIndexes: IndexSet;
  readonly firstPositions: Int32Array;

  constructor(private readonly network: Network) {
    this.routeIndexes = new IndexSet(network.routes.length);
    this.firstPositions = new Int32Array(network.routes.length);
  }

  /** Replaces the queue's content with the routes that call at `markedStops`. */
  collectRoutes(markedStops: IndexSet): void {
    const { offsets, routeIndexes, positions } = this.network.calls;
    this.routeIndexes.clear();
    for (let index = 0; index < markedStops.size; index++) {
      const stop = markedStops.members[index]!;
      for (let call = offsets[stop]!; call < offsets[stop + 1]!; call++) {
        this.addRoute(routeIndexes[call]!, positions[call]!);
      }
    }
  }

  private addRoute(routeIndex: number, position: number): void {
    const isQueued = this.routeIndexes.has(routeIndex);
    if (isQueued && position >= this.firstPositions[routeIndex]!) return;
    this.routeIndexes.add(routeIndex);
    this.firstPositions[routeIndex] = position;
  }
}
