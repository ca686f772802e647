// The first two stages of a round: collect the routes at the marked stops, and
// travel along each of them once.
import { findEarliestTrip, hasEarlierTrip } from './findEarliestTrip.js';
import { IndexSet } from './IndexSet.js';
import type { Network } from './Network.js';
import type { RemainingRides } from './RemainingRides.js';
import { UNREACHED, type Round } from './Round.js';
import { MAX_RIDE_COUNT } from './TransitQuery.js';

const NO_TRIP = UNREACHED;

/** Returns the first trip that can improve nothing beyond `routePosition`. */
function getTripLimit(
  routePosition: number,
  previous: Round,
  round: Round
): number {
  return Math.min(
    previous.riddenTrips[routePosition]!,
    round.riddenTrips[routePosition]!
  );
}

export class RouteScanner {
  /** The paper's Q: the routes to scan, with their first and last marked position. */
  private readonly queue: IndexSet;
  private readonly firstPositions: Int32Array;
  private readonly lastPositions: Int32Array;
  /** For target pruning: the time to beat when 0, 1, … more rides must follow. */
  private readonly timeLimits = new Int32Array(MAX_RIDE_COUNT + 1);

  constructor(
    private readonly network: Network,
    private readonly remainingRides: RemainingRides
  ) {
    this.queue = new IndexSet(network.routes.length);
    this.firstPositions = new Int32Array(network.routes.length);
    this.lastPositions = new Int32Array(network.routes.length);
  }

  /** Queues the routes on which a stop marked in `previous` allows a trip not ridden yet. */
  collectRoutes(previous: Round, round: Round): void {
    const { routes, routeOffsets, boardCalls } = this.network;
    const { offsets, routeIndexes, positions } = boardCalls;
    const { byRoutePosition } = this.remainingRides;
    const { markedStops, boardTimes } = previous;
    const timeLimits = this.readTimeLimits(round);
    this.queue.clear();

    for (let index = 0; index < markedStops.size; index++) {
      const stop = markedStops.members[index]!;
      const time = boardTimes[stop]!;
      const endCall = offsets[stop + 1]!;
      for (let call = offsets[stop]!; call < endCall; call++) {
        const routeIndex = routeIndexes[call]!;
        const position = positions[call]!;
        const routePosition = routeOffsets[routeIndex]! + position;
        if (time >= timeLimits[byRoutePosition[routePosition]!]!) continue;
        const tripLimit = getTripLimit(routePosition, previous, round);
        if (hasEarlierTrip(routes[routeIndex]!, position, time, tripLimit)) {
          this.queuePosition(routeIndex, position);
        }
      }
    }
  }

  /**
   * Records in `round` the alighting times that the queued routes of one group
   * improve. A final route is one that goes on to an egress stop.
   */
  scanRoutes(group: 'final' | 'other', previous: Round, round: Round): void {
    const { byRoutePosition } = this.remainingRides;
    this.readTimeLimits(round);
    for (let index = 0; index < this.queue.size; index++) {
      const routeIndex = this.queue.members[index]!;
      const start =
        this.network.routeOffsets[routeIndex]! +
        this.firstPositions[routeIndex]!;
      const routeGroup = byRoutePosition[start] === 0 ? 'final' : 'other';
      if (routeGroup === group) this.scanRoute(routeIndex, previous, round);
    }
  }

  private readTimeLimits(round: Round): Int32Array {
    let laterRound: Round | undefined = round;
    for (let rideCount = 0; rideCount <= MAX_RIDE_COUNT; rideCount++) {
      this.timeLimits[rideCount] = laterRound?.arrivalLimit ?? -UNREACHED;
      laterRound = laterRound?.next;
    }
    return this.timeLimits;
  }

  private queuePosition(routeIndex: number, position: number): void {
    const { queue, firstPositions, lastPositions } = this;
    const isNew = !queue.has(routeIndex);
    queue.add(routeIndex);
    if (isNew || position < firstPositions[routeIndex]!) {
      firstPositions[routeIndex] = position;
    }
    if (isNew || position > lastPositions[routeIndex]!) {
      lastPositions[routeIndex] = position;
    }
  }

  private scanRoute(routeIndex: number, previous: Round, round: Round): void {
    const route = this.network.routes[routeIndex]!;
    const { stops, canBoard, canAlight, arrivals, departures } = route;
    const { byStop, byRoutePosition } = this.remainingRides;
    const { timeLimits } = this;
    const routeOffset = this.network.routeOffsets[routeIndex]!;
    const lastPosition = this.lastPositions[routeIndex]!;
    let trip = NO_TRIP;
    let boardPosition = this.firstPositions[routeIndex]!;

    for (let position = boardPosition; position < stops.length; position++) {
      const stop = stops[position]!;
      const routePosition = routeOffset + position;

      if (trip !== NO_TRIP) {
        const time = arrivals[trip * stops.length + position]!;
        // Alight, unless the paper's local or target pruning rules it out.
        if (
          time < round.alightTimes[stop]! &&
          time < timeLimits[byStop[stop]!]! &&
          canAlight[position]
        ) {
          round.improveAlightTime(stop, time);
          round.recordRide(stop, routeIndex, trip, boardPosition, position);
        }
        const onwardLimit = timeLimits[byRoutePosition[routePosition]!]!;
        if (time >= onwardLimit) trip = NO_TRIP;
      }

      // Board an earlier trip than the current one and than any ridden before.
      const tripLimit = getTripLimit(routePosition, previous, round);
      trip = Math.min(trip, tripLimit);
      if (
        position <= lastPosition &&
        previous.markedStops.has(stop) &&
        canBoard[position]
      ) {
        const earliestTrip = findEarliestTrip(
          route,
          departures,
          position,
          previous.boardTimes[stop]!,
          trip
        );
        if (earliestTrip < trip) {
          trip = earliestTrip;
          boardPosition = position;
        }
      }

      // Ride on only if the trip is new here.
      if (trip < tripLimit) round.riddenTrips[routePosition] = trip;
      else if (position >= lastPosition) return;
      else trip = NO_TRIP;
    }
  }
}
