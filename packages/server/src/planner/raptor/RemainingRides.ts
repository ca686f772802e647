// A lower bound that the paper does not have: the rides that must follow a
// route to reach the destination, whatever the times. It spares the last rounds
// most routes, and lets the first rounds prune with the later rounds' arrivals.
import { IndexSet } from './IndexSet.js';
import type { Network, RaptorRoute } from './Network.js';
import type { StopLink } from './TransitQuery.js';

const UNCONNECTED = 255;

function listAlightStops({ stops, canAlight }: RaptorRoute): Int32Array {
  return stops.filter((_stop, position) => canAlight[position]);
}

/** Adds to `routeIndexes` every route that can be boarded after alighting at `stop`. */
function addConnectingRoutes(
  { transfers, calls }: Network,
  stop: number,
  routeIndexes: IndexSet
): void {
  const endIndex = transfers.offsets[stop + 1]!;
  for (let index = transfers.offsets[stop]!; index < endIndex; index++) {
    const toStop = transfers.toStops[index]!;
    const endCall = calls.offsets[toStop + 1]!;
    for (let call = calls.offsets[toStop]!; call < endCall; call++) {
      routeIndexes.add(calls.routeIndexes[call]!);
    }
  }
}

export class RemainingRides {
  /** Indexed by route; 0 for a route that serves an egress stop. */
  readonly counts: Uint8Array;
  /** The routes from which one can alight at each stop. */
  private readonly arrivingRoutes: number[][];
  /** The routes from which one can transfer to each route. */
  private readonly feederRoutes: number[][];

  constructor(network: Network) {
    const { routes, stopCount } = network;
    this.counts = new Uint8Array(routes.length);
    this.arrivingRoutes = Array.from({ length: stopCount }, () => []);
    this.feederRoutes = routes.map(() => []);

    const connecting = new IndexSet(routes.length);
    routes.forEach((route, routeIndex) => {
      connecting.clear();
      for (const stop of listAlightStops(route)) {
        this.arrivingRoutes[stop]!.push(routeIndex);
        addConnectingRoutes(network, stop, connecting);
      }
      for (const other of connecting.members.subarray(0, connecting.size)) {
        this.feederRoutes[other]!.push(routeIndex);
      }
    });
  }

  /** Counts by breadth-first search, up to `maxCount`. */
  setDestination(egressLinks: StopLink[], maxCount: number): void {
    const { counts } = this;
    counts.fill(UNCONNECTED);
    const queue: number[] = [];
    const visitRoutes = (routeIndexes: number[], count: number) => {
      for (const routeIndex of routeIndexes) {
        if (counts[routeIndex] !== UNCONNECTED) continue;
        counts[routeIndex] = count;
        if (count < maxCount) queue.push(routeIndex);
      }
    };

    for (const { stop } of egressLinks)
      visitRoutes(this.arrivingRoutes[stop]!, 0);
    for (const routeIndex of queue) {
      visitRoutes(this.feederRoutes[routeIndex]!, counts[routeIndex]! + 1);
    }
  }
}
