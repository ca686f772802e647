import { findBusItineraries } from './busItineraries.js';
import { describeJourney } from './describeJourney.js';
import { findBikeItinerary, findWalkItinerary } from './directItineraries.js';
import { findRefusal } from './findRefusal.js';
import type { JourneyRequest, JourneyResult } from './Journey.js';
import { createJourneySearch } from './JourneySearch.js';
import type { RoutingCity } from './RoutingCity.js';
import { selectItineraries } from './selectItineraries.js';

export function planJourneys(
  city: RoutingCity,
  request: JourneyRequest
): JourneyResult {
  const search = createJourneySearch(city, request);
  const refusal = findRefusal(search);
  if (refusal) return { refusal };

  const candidates = search.modes.includes('bus')
    ? findBusItineraries(search)
    : [];
  const bike = search.modes.includes('bike') && findBikeItinerary(search);
  if (bike) candidates.push(bike);

  // The walk is the baseline for the candidates even when it is not offered.
  const selected = selectItineraries(
    search,
    candidates,
    findWalkItinerary(search)
  );
  return { journeys: selected.map(item => describeJourney(search, item)) };
}
