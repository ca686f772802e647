// Journeys with at least one bus, reached and left on foot or by shared bike.
import { assembleItinerary } from './assembleItinerary.js';
import { getIdleSeconds } from './costs.js';
import { getDuration, type Itinerary } from './Itinerary.js';
import type { JourneySearch } from './JourneySearch.js';
import {
  listBikeLinks,
  listWalkLinks,
  type StreetLink,
} from './streetLinks.js';

const USUAL_STOP_WALK_SECONDS = 20 * 60;
export const MAX_STOP_WALK_SECONDS = 45 * 60;
const HORIZON_SECONDS = 24 * 60 * 60;
const MIN_WINDOW_SECONDS = 60 * 60;
/** How far the window extends past the earliest possible arrival. */
const WINDOW_MARGIN_SECONDS = 20 * 60;

type LinkPair = [accessLinks: StreetLink[], egressLinks: StreetLink[]];

function findItineraries(
  search: JourneySearch,
  [accessLinks, egressLinks]: LinkPair,
  windowSeconds: number
): Itinerary[] {
  if (accessLinks.length === 0 || egressLinks.length === 0) return [];
  const { city, time } = search;
  return city.transit
    .findPaths(search, {
      accessLinks,
      egressLinks,
      time,
      windowSeconds,
      horizonSeconds: HORIZON_SECONDS,
    })
    .map(path => assembleItinerary(city, path, accessLinks, egressLinks));
}

/**
 * Searches a window that reaches past the earliest arrival, so that it holds
 * the next service even when that is tomorrow's first.
 */
function searchWindow(search: JourneySearch, links: LinkPair): Itinerary[] {
  const elapsedTimes = findItineraries(search, links, 0).map(
    itinerary => getIdleSeconds(itinerary, search) + getDuration(itinerary)
  );
  if (elapsedTimes.length === 0) return [];

  const windowSeconds = Math.max(
    MIN_WINDOW_SECONDS,
    Math.min(...elapsedTimes) + WINDOW_MARGIN_SECONDS
  );
  // Past the window, a later first bus might make the same transfer.
  return findItineraries(search, links, windowSeconds).filter(
    itinerary =>
      itinerary.transferCount === 0 ||
      getIdleSeconds(itinerary, search) < windowSeconds
  );
}

function removePenalties(links: StreetLink[]): StreetLink[] {
  return links.map(link => ({ ...link, penaltySeconds: 0 }));
}

function listWalkLinkPair(
  { city, origin, destination }: JourneySearch,
  maxSeconds: number
): LinkPair {
  return [
    listWalkLinks(city, origin, maxSeconds),
    listWalkLinks(city, destination, maxSeconds),
  ];
}

/** The penalties find the journeys with little walking; the quickest need none. */
function searchOnFoot(search: JourneySearch, [access, egress]: LinkPair) {
  return [
    ...searchWindow(search, [access, egress]),
    ...searchWindow(search, [removePenalties(access), removePenalties(egress)]),
  ];
}

function searchWithBike(search: JourneySearch, [access, egress]: LinkPair) {
  const { city, origin, destination } = search;
  return [
    ...searchWindow(search, [listBikeLinks(city, origin, 'pickup'), egress]),
    ...searchWindow(search, [
      access,
      listBikeLinks(city, destination, 'return'),
    ]),
  ];
}

export function findBusItineraries(search: JourneySearch): Itinerary[] {
  let walkLinks = listWalkLinkPair(search, USUAL_STOP_WALK_SECONDS);
  let itineraries = searchOnFoot(search, walkLinks);
  if (itineraries.length === 0) {
    walkLinks = listWalkLinkPair(search, MAX_STOP_WALK_SECONDS);
    itineraries = searchOnFoot(search, walkLinks);
  }
  return search.modes.includes('bike')
    ? [...itineraries, ...searchWithBike(search, walkLinks)]
    : itineraries;
}
