// A lower bound that the paper does not have: the rides that are still needed
// to reach the destination, whatever the times. It keeps the last rounds out of
// most of the city, and lets early rounds prune with later rounds' arrivals.
import type { Network } from './Network.js';
import type { StopLink } from './TransitQuery.js';

/** Counting further back costs more than it prunes. What lies beyond gets this count. */
const SEARCH_DEPTH = 3;

export class RemainingRides {
  /** The rides needed after alighting at each stop. */
  readonly byStop: Uint8Array;
  /** The rides needed after the one that leaves each route position. */
  readonly byRoutePosition: Uint8Array;

  private readonly queuedStops: number[] = [];
  private readonly isBoardingStop: Uint8Array;
  /** How many of each route's first positions have their count. */
  private readonly countedLengths: Int32Array;

  constructor(private readonly network: Network) {
    this.byStop = new Uint8Array(network.stopCount);
    this.byRoutePosition = new Uint8Array(network.tripCounts.length);
    this.isBoardingStop = new Uint8Array(network.stopCount);
    this.countedLengths = new Int32Array(network.routes.length);
  }

  /** Counts by a breadth-first search backwards from the egress stops. */
  setDestination(egressLinks: StopLink[]): void {
    const { queuedStops } = this;
    this.byStop.fill(SEARCH_DEPTH);
    this.byRoutePosition.fill(SEARCH_DEPTH);
    this.countedLengths.fill(0);
    this.isBoardingStop.fill(0);
    queuedStops.length = 0;
    for (const { stop } of egressLinks) this.visitStop(stop, 0);

    for (const stop of queuedStops) {
      this.visitRoutesTo(stop, this.byStop[stop]!);
    }
  }

  private visitStop(stop: number, rideCount: number): void {
    if (rideCount >= this.byStop[stop]!) return;
    this.byStop[stop] = rideCount;
    this.queuedStops.push(stop);
  }

  private visitRoutesTo(stop: number, rideCount: number): void {
    const { offsets, routeIndexes, positions } = this.network.alightCalls;
    const endCall = offsets[stop + 1]!;
    for (let call = offsets[stop]!; call < endCall; call++) {
      const routeIndex = routeIndexes[call]!;
      if (positions[call]! > this.countedLengths[routeIndex]!) {
        this.visitRoute(routeIndex, positions[call]!, rideCount);
      }
    }
  }

  private visitRoute(
    routeIndex: number,
    alightPosition: number,
    rideCount: number
  ): void {
    const { byRoutePosition, isBoardingStop, countedLengths, network } = this;
    const { stops, canBoard } = network.routes[routeIndex]!;
    const routeOffset = network.routeOffsets[routeIndex]!;
    const startPosition = countedLengths[routeIndex]!;
    countedLengths[routeIndex] = alightPosition;

    const isLastLevel = rideCount + 1 === SEARCH_DEPTH;
    for (let position = startPosition; position < alightPosition; position++) {
      byRoutePosition[routeOffset + position] = rideCount;
      if (isLastLevel) continue;
      const stop = stops[position]!;
      if (isBoardingStop[stop] || !canBoard[position]) continue;
      isBoardingStop[stop] = 1;
      this.visitTransfersTo(stop, rideCount + 1);
    }
  }

  private visitTransfersTo(stop: number, rideCount: number): void {
    const { offsets, toStops } = this.network.mirroredTransfers;
    for (let index = offsets[stop]!; index < offsets[stop + 1]!; index++) {
      this.visitStop(toStops[index]!, rideCount);
    }
  }
}
