import { IndexSet } from './IndexSet.js';
import type { Network } from './Network.js';

/** Later than any time, and small enough to add a duration to in 32 bits. */
export const UNREACHED = 2 ** 29;

/**
 * The labels of round k: the earliest times that are possible with at most k
 * rides. The paper's τ_k(p) is split into an alighting and a boarding time, so
 * that transfers take a minimum time and need not be transitively closed.
 */
export class Round {
  readonly alightTimes: Int32Array;
  readonly boardTimes: Int32Array;
  /** A path must reach the destination before this time to be worth finding. */
  arrivalLimit = UNREACHED;
  /** The earliest trip that has been ridden on from each route position, or the trip count. */
  readonly riddenTrips: Int32Array;

  /** The stops whose alighting time the current departure has improved. */
  readonly alightedStops: IndexSet;
  /** The stops whose boarding time the current departure has improved. */
  readonly markedStops: IndexSet;

  /** The ride that ends at each of the `alightedStops`. */
  readonly routeIndexes: Int32Array;
  readonly trips: Int32Array;
  readonly boardPositions: Int32Array;
  readonly alightPositions: Int32Array;
  /** The stop at which the transfer to each of the `markedStops` starts. */
  readonly transferStops: Int32Array;

  constructor(
    private readonly network: Network,
    readonly next: Round | undefined
  ) {
    const { stopCount, tripCounts } = network;
    this.riddenTrips = new Int32Array(tripCounts.length);
    this.alightTimes = new Int32Array(stopCount);
    this.boardTimes = new Int32Array(stopCount);
    this.alightedStops = new IndexSet(stopCount);
    this.markedStops = new IndexSet(stopCount);
    this.routeIndexes = new Int32Array(stopCount);
    this.trips = new Int32Array(stopCount);
    this.boardPositions = new Int32Array(stopCount);
    this.alightPositions = new Int32Array(stopCount);
    this.transferStops = new Int32Array(stopCount);
  }

  resetLabels(arrivalLimit: number): void {
    this.alightTimes.fill(UNREACHED);
    this.boardTimes.fill(UNREACHED);
    this.riddenTrips.set(this.network.tripCounts);
    this.arrivalLimit = arrivalLimit;
  }

  recordRide(
    stop: number,
    routeIndex: number,
    trip: number,
    boardPosition: number,
    alightPosition: number
  ): void {
    this.alightedStops.add(stop);
    this.routeIndexes[stop] = routeIndex;
    this.trips[stop] = trip;
    this.boardPositions[stop] = boardPosition;
    this.alightPositions[stop] = alightPosition;
  }

  // A time that is possible with k rides is possible with more, so each
  // improvement passes to the later rounds. This stands in for the paper's
  // τ*(p), which is not valid across the departures of a range query.

  improveAlightTime(stop: number, time: number): void {
    if (time >= this.alightTimes[stop]!) return;
    this.alightTimes[stop] = time;
    this.next?.improveAlightTime(stop, time);
  }

  improveBoardTime(stop: number, time: number): void {
    if (time >= this.boardTimes[stop]!) return;
    this.boardTimes[stop] = time;
    this.next?.improveBoardTime(stop, time);
  }

  lowerArrivalLimit(time: number): void {
    if (time >= this.arrivalLimit) return;
    this.arrivalLimit = time;
    this.next?.lowerArrivalLimit(time);
  }
}

/** Returns rounds 0 to `maxRideCount`. */
export function createRounds(network: Network, maxRideCount: number): Round[] {
  const rounds: Round[] = [];
  while (rounds.length <= maxRideCount) {
    rounds.unshift(new Round(network, rounds[0]));
  }
  return rounds;
}
