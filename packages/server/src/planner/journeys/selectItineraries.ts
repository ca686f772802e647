// Reduces the candidates to the few that a local would consider.
import {
  calculateTotalCost,
  calculateTravelCost,
  getIdleSeconds,
} from './costs.js';
import {
  getDuration,
  type Itinerary,
  type ModeCombination,
} from './Itinerary.js';
import {
  hasSameLines,
  isDominatedBy,
  isVariantOf,
} from './itineraryRelations.js';
import type { JourneySearch } from './JourneySearch.js';

const MAX_JOURNEY_COUNT = 5;
/** Later departures on the same lines fill the list up to this many bus journeys. */
const MIN_BUS_JOURNEY_COUNT = 3;
/** A walk of at most this duration is offered whatever else there is. */
const SHORT_WALK_SECONDS = 30 * 60;
/** An alternative may cost this much more than the best journey of its kind. */
const COST_TOLERANCE = { factor: 1.25, seconds: 8 * 60 };
/** A vehicle is worth taking only if it leaves at most this share of the direct walk. */
const MAX_WALKING_SHARE = 0.7;

function isWithinTolerance(cost: number, bestCost: number): boolean {
  return cost <= bestCost * COST_TOLERANCE.factor + COST_TOLERANCE.seconds;
}

function isBetterThanWalking(
  itinerary: Itinerary,
  walk: Itinerary,
  search: JourneySearch
) {
  if (itinerary.walking.metres > walk.walking.metres * MAX_WALKING_SHARE)
    return false;
  // Nobody who is willing to walk waits for a bus that arrives after a short walk would.
  const countsWait =
    search.modes.includes('walk') &&
    getDuration(walk) <= SHORT_WALK_SECONDS / 2;
  const waitSeconds = countsWait ? getIdleSeconds(itinerary, search) : 0;
  return waitSeconds + getDuration(itinerary) < getDuration(walk);
}

/** `ranked` holds bus-only itineraries, best first. */
function selectBusItineraries(ranked: Itinerary[]): Itinerary[] {
  const [best] = ranked;
  if (!best) return [];
  const selected = [best];
  const alternatives = ranked.filter(itinerary =>
    isWithinTolerance(calculateTravelCost(itinerary), calculateTravelCost(best))
  );
  const isNew = (itinerary: Itinerary) =>
    !selected.some(other => isVariantOf(itinerary, other));

  for (const itinerary of alternatives) {
    const hasNewLines = !selected.some(other => hasSameLines(itinerary, other));
    if (hasNewLines && isNew(itinerary)) selected.push(itinerary);
  }
  for (const itinerary of alternatives) {
    const hasRoom = selected.length < MIN_BUS_JOURNEY_COUNT;
    if (hasRoom && isNew(itinerary)) selected.push(itinerary);
  }
  return selected;
}

/** Returns the best itinerary first, and then the others by time. */
export function selectItineraries(
  search: JourneySearch,
  candidates: Itinerary[],
  walk: Itinerary | undefined
): Itinerary[] {
  const getCost = (itinerary: Itinerary | undefined) =>
    itinerary ? calculateTotalCost(itinerary, search) : Infinity;
  const compareCosts = (left: Itinerary, right: Itinerary) =>
    getCost(left) - getCost(right);

  const ranked = candidates
    .filter(item => !walk || isBetterThanWalking(item, walk, search))
    .filter(item => !candidates.some(other => isDominatedBy(item, other)))
    .sort(compareCosts);
  const listByModes = (modes: ModeCombination) =>
    ranked.filter(item => item.modes === modes);

  const [bus, ...otherBuses] = selectBusItineraries(listByModes('bus'));
  const [bike] = listByModes('bike');
  const [bikeAndBus] = listByModes('bike_and_bus');
  const offersBikeAndBus =
    getCost(bikeAndBus) < Math.min(getCost(bus), getCost(bike));
  const offersWalk =
    walk &&
    search.modes.includes('walk') &&
    (getDuration(walk) <= SHORT_WALK_SECONDS ||
      isWithinTolerance(getCost(walk), getCost(ranked[0])));

  const [best, ...others] = [
    bus,
    bike,
    offersBikeAndBus ? bikeAndBus : undefined,
    offersWalk ? walk : undefined,
    ...otherBuses,
  ]
    .filter(item => item !== undefined)
    .slice(0, MAX_JOURNEY_COUNT)
    .sort(compareCosts);
  others.sort((left, right) =>
    search.arriveBy
      ? right.departure - left.departure
      : left.arrival - right.arrival
  );
  return best ? [best, ...others] : [];
}
