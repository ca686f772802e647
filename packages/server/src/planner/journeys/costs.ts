// The generalised cost of a journey: its duration as riders perceive it, in seconds.
import {
  getDuration,
  listBusSegments,
  type Itinerary,
  type Segment,
} from './Itinerary.js';
import type { JourneySearch } from './JourneySearch.js';

/** The extra cost of a second of effort, on top of the second itself. */
const EFFORT_WEIGHTS = { walk: 0.8, bike: 0.4 };
/** Waiting at the origin, or arriving early, costs less than travelling. */
const IDLE_WEIGHT = 0.6;
const TRANSFER_PENALTY_SECONDS = 5 * 60;
/** Stands for the fee, and for the risk that the last bike or dock is taken. */
const RENTAL_PENALTY_SECONDS = 2 * 60;
/** Time between two buses counts double beyond this. */
const LONG_TRANSFER_SECONDS = 60 * 60;
const COST_TOLERANCE = { factor: 1.2, seconds: 8 * 60 };

export type RequestedTime = Pick<JourneySearch, 'time' | 'arriveBy'>;

export function calculateEffortPenalty(segments: Segment[]): number {
  let penalty = 0;
  for (const segment of segments) {
    if (segment.mode === 'bus') continue;
    penalty += segment.seconds * EFFORT_WEIGHTS[segment.mode];
    if (segment.mode === 'bike') penalty += RENTAL_PENALTY_SECONDS;
  }
  return Math.round(penalty);
}

/** Returns the time from the requested departure, or to the requested arrival. */
export function getIdleSeconds(
  itinerary: Itinerary,
  { time, arriveBy }: RequestedTime
): number {
  return arriveBy ? time - itinerary.arrival : itinerary.departure - time;
}

export function calculateLongTransferPenalty(segments: Segment[]): number {
  let penalty = 0;
  let alightTime = Infinity;
  for (const ride of listBusSegments(segments)) {
    penalty += Math.max(0, ride.boardTime - alightTime - LONG_TRANSFER_SECONDS);
    alightTime = ride.alightTime;
  }
  return penalty;
}

/** Returns the cost of the travel itself, whenever it takes place. */
export function calculateTravelCost(itinerary: Itinerary): number {
  return (
    getDuration(itinerary) +
    calculateEffortPenalty(itinerary.segments) +
    calculateLongTransferPenalty(itinerary.segments) +
    itinerary.transferCount * TRANSFER_PENALTY_SECONDS
  );
}

export function calculateTotalCost(
  itinerary: Itinerary,
  requestedTime: RequestedTime
): number {
  return (
    calculateTravelCost(itinerary) +
    getIdleSeconds(itinerary, requestedTime) * IDLE_WEIGHT
  );
}

/** Returns whether `cost` is near enough to `bestCost` to be worth showing beside it. */
export function isComparableCost(cost: number, bestCost: number): boolean {
  return cost <= bestCost * COST_TOLERANCE.factor + COST_TOLERANCE.seconds;
}
