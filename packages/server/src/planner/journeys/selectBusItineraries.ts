// Chooses bus journeys that really differ from each other.
import {
  calculateTotalCost,
  calculateTravelCost,
  isComparableCost,
  type RequestedTime,
} from './costs.js';
import type { Itinerary } from './Itinerary.js';
import { hasSameLines, isVariantOf } from './itineraryRelations.js';

/** An alternative is listed if its total cost is within this of the best. */
const MAX_EXTRA_COST_SECONDS = 20 * 60;
/** Later departures fill the list up to this many. */
const MIN_JOURNEY_COUNT = 3;

/** `ranked` holds bus-only itineraries by total cost. The best stays first. */
export function selectBusItineraries(
  ranked: Itinerary[],
  requestedTime: RequestedTime
): Itinerary[] {
  const [best, ...others] = ranked;
  if (!best) return [];
  const maxTotalCost =
    calculateTotalCost(best, requestedTime) + MAX_EXTRA_COST_SECONDS;

  const selected = [best];
  for (const itinerary of others) {
    const isReasonable =
      isComparableCost(
        calculateTravelCost(itinerary),
        calculateTravelCost(best)
      ) && !selected.some(other => isVariantOf(itinerary, other));
    const isAlternative =
      calculateTotalCost(itinerary, requestedTime) <= maxTotalCost &&
      !selected.some(other => hasSameLines(itinerary, other));
    if (
      isReasonable &&
      (isAlternative || selected.length < MIN_JOURNEY_COUNT)
    ) {
      selected.push(itinerary);
    }
  }
  return selected;
}
