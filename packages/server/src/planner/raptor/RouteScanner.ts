// The first two stages of a round: collect the routes at the marked stops, and
// travel along each of them once.
import { findEarliestTrip, hasEarlierTrip } from './findEarliestTrip.js';
import { IndexSet } from './IndexSet.js';
import type { Network, RaptorRoute } from './Network.js';
import type { RemainingRides } from './RemainingRides.js';
import { UNREACHED, type Round } from './Round.js';

const NO_TRIP = UNREACHED;

/** Trips from this one on can improve nothing beyond the position `routePosition`. */
function getTripLimit(
  route: RaptorRoute,
  routePosition: number,
  previous: Round,
  round: Round
): number {
  return Math.min(
    route.trips.length,
    previous.riddenTrips[routePosition]!,
    round.riddenTrips[routePosition]!
  );
}

export class RouteScanner {
  /** The paper's Q: the routes to scan, with their first and last marked position. */
  private readonly queue: IndexSet;
  private readonly firstPositions: Int32Array;
  private readonly lastPositions: Int32Array;

  constructor(
    private readonly network: Network,
    private readonly remainingRides: RemainingRides
  ) {
    this.queue = new IndexSet(network.routes.length);
    this.firstPositions = new Int32Array(network.routes.length);
    this.lastPositions = new Int32Array(network.routes.length);
  }

  /** Records in `round` each alighting time that one more ride after `previous` improves. */
  scanRoutes(previous: Round, round: Round): void {
    const { markedStops } = previous;
    this.queue.clear();
    for (let index = 0; index < markedStops.size; index++) {
      this.queueRoutes(markedStops.members[index]!, previous, round);
    }
    round.alightedStops.clear();
    for (let index = 0; index < this.queue.size; index++) {
      this.scanRoute(this.queue.members[index]!, previous, round);
    }
  }

  private queueRoutes(stop: number, previous: Round, round: Round): void {
    const { routes, routeOffsets, calls } = this.network;
    const time = previous.boardTimes[stop]!;
    const endCall = calls.offsets[stop + 1]!;
    for (let call = calls.offsets[stop]!; call < endCall; call++) {
      const routeIndex = calls.routeIndexes[call]!;
      if (this.remainingRides.counts[routeIndex]! > round.laterRoundCount)
        continue;
      const route = routes[routeIndex]!;
      const position = calls.positions[call]!;
      const tripLimit = getTripLimit(
        route,
        routeOffsets[routeIndex]! + position,
        previous,
        round
      );
      if (hasEarlierTrip(route, position, time, tripLimit)) {
        this.queuePosition(routeIndex, position);
      }
    }
  }

  private queuePosition(routeIndex: number, position: number): void {
    const { queue, firstPositions, lastPositions } = this;
    const isNew = !queue.has(routeIndex);
    queue.add(routeIndex);
    if (isNew || position < firstPositions[routeIndex]!)
      firstPositions[routeIndex] = position;
    if (isNew || position > lastPositions[routeIndex]!)
      lastPositions[routeIndex] = position;
  }

  private scanRoute(routeIndex: number, previous: Round, round: Round): void {
    const route = this.network.routes[routeIndex]!;
    const { stops, canBoard, canAlight, arrivals } = route;
    const routeOffset = this.network.routeOffsets[routeIndex]!;
    const lastPosition = this.lastPositions[routeIndex]!;
    const timeLimit = round.getDestinationTimeAfter(
      this.remainingRides.counts[routeIndex]!
    );
    let trip = NO_TRIP;
    let boardPosition = this.firstPositions[routeIndex]!;

    for (let position = boardPosition; position < stops.length; position++) {
      const stop = stops[position]!;

      if (trip !== NO_TRIP) {
        const time = arrivals[trip * stops.length + position]!;
        // The paper's target pruning, then its local pruning.
        if (time >= timeLimit) trip = NO_TRIP;
        else if (time < round.alightTimes[stop]! && canAlight[position]) {
          round.improveAlightTime(stop, time);
          round.recordRide(stop, routeIndex, trip, boardPosition, position);
        }
      }

      const tripLimit = getTripLimit(
        route,
        routeOffset + position,
        previous,
        round
      );
      if (previous.markedStops.has(stop) && canBoard[position]) {
        const currentLimit = Math.min(trip, tripLimit);
        const earliestTrip = findEarliestTrip(
          route,
          position,
          previous.boardTimes[stop]!,
          currentLimit
        );
        if (earliestTrip < currentLimit) {
          trip = earliestTrip;
          boardPosition = position;
        }
      }

      if (trip < tripLimit) round.riddenTrips[routeOffset + position] = trip;
      else if (position >= lastPosition) return;
      else trip = NO_TRIP;
    }
  }
}
