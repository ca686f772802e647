// Reduces the candidates to the few that a local would consider.
import {
  calculateTotalCost,
  getIdleSeconds,
  isComparableCost,
} from './costs.js';
import { getDuration, type Itinerary } from './Itinerary.js';
import { isDominatedBy } from './itineraryRelations.js';
import type { JourneySearch } from './JourneySearch.js';
import { selectBusItineraries } from './selectBusItineraries.js';

const MAX_JOURNEY_COUNT = 5;
/** A walk of at most this duration is offered whatever else there is. */
const ALWAYS_OFFERED_WALK_SECONDS = 30 * 60;
/** Against a walk of at most this duration, the wait for a bus counts too. */
const SHORT_WALK_SECONDS = 20 * 60;
/** A vehicle is worth taking only if it leaves at most this share of the direct walk. */
const MAX_WALKING_SHARE = 0.7;
/** What paying for both a bike and a bus must gain over either alone. */
const MIN_SECOND_FARE_GAIN_SECONDS = 3 * 60;

/** A missing itinerary costs more than any other. */
function getCost(search: JourneySearch, itinerary: Itinerary | undefined) {
  return itinerary ? calculateTotalCost(itinerary, search) : Infinity;
}

function sortByCost(search: JourneySearch, itineraries: Itinerary[]) {
  return itineraries.toSorted(
    (left, right) => getCost(search, left) - getCost(search, right)
  );
}

function isBetterThanWalking(
  search: JourneySearch,
  itinerary: Itinerary,
  walk: Itinerary
) {
  const countsWait =
    search.modes.includes('walk') && getDuration(walk) <= SHORT_WALK_SECONDS;
  const waitSeconds = countsWait ? getIdleSeconds(itinerary, search) : 0;
  return (
    waitSeconds + getDuration(itinerary) < getDuration(walk) &&
    itinerary.walking.metres <= walk.walking.metres * MAX_WALKING_SHARE
  );
}

/** A long walk is measured against the bus, as not everyone can cycle. */
function shouldOfferWalk(
  search: JourneySearch,
  walk: Itinerary,
  bus: Itinerary | undefined
) {
  return (
    search.modes.includes('walk') &&
    (getDuration(walk) <= ALWAYS_OFFERED_WALK_SECONDS ||
      isComparableCost(getCost(search, walk), getCost(search, bus)))
  );
}

/** Lists the best of each combination of modes before any second bus journey. */
function listByPriority(
  search: JourneySearch,
  ranked: Itinerary[],
  walk: Itinerary | undefined
): Itinerary[] {
  const [bus, ...otherBuses] = selectBusItineraries(
    ranked.filter(item => item.modes === 'bus'),
    search
  );
  const bike = ranked.find(item => item.modes === 'bike');
  const maxMixedCost =
    Math.min(getCost(search, bus), getCost(search, bike)) -
    MIN_SECOND_FARE_GAIN_SECONDS;
  const bikeAndBus = ranked.find(
    item =>
      item.modes === 'bike_and_bus' && getCost(search, item) <= maxMixedCost
  );
  const offeredWalk =
    walk && shouldOfferWalk(search, walk, bus) ? walk : undefined;
  return [bus, bike, bikeAndBus, offeredWalk, ...otherBuses].filter(
    item => item !== undefined
  );
}

/** Returns the best itinerary first, and then the others by time. */
export function selectItineraries(
  search: JourneySearch,
  candidates: Itinerary[],
  walk: Itinerary | undefined
): Itinerary[] {
  const useful = candidates.filter(
    item => !walk || isBetterThanWalking(search, item, walk)
  );
  const ranked = sortByCost(
    search,
    useful.filter(item => !useful.some(other => isDominatedBy(item, other)))
  );
  const selected = listByPriority(search, ranked, walk).slice(
    0,
    MAX_JOURNEY_COUNT
  );

  const [best, ...others] = sortByCost(search, selected);
  others.sort((left, right) =>
    search.arriveBy
      ? right.departure - left.departure
      : left.arrival - right.arrival
  );
  return best ? [best, ...others] : [];
}
