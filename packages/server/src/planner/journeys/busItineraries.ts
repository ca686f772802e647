// Journeys with at least one bus, reached and left on foot or by shared bike.
import { assembleItinerary } from './assembleItinerary.js';
import { calculateLongTransferPenalty, getIdleSeconds } from './costs.js';
import { getDuration, listBusSegments, type Itinerary } from './Itinerary.js';
import type { JourneySearch } from './JourneySearch.js';
import {
  listBikeLinks,
  listWalkLinks,
  removePenalties,
  type StreetLink,
} from './streetLinks.js';

const USUAL_STOP_WALK_SECONDS = 20 * 60;
export const MAX_STOP_WALK_SECONDS = 45 * 60;
const MIN_WINDOW_SECONDS = 60 * 60;
/** The window's length, as a multiple of the time until the earliest arrival. */
const WINDOW_FACTOR = 1.4;

type LinkPair = [accessLinks: StreetLink[], egressLinks: StreetLink[]];

function findItineraries(
  search: JourneySearch,
  [accessLinks, egressLinks]: LinkPair,
  windowSeconds: number
): Itinerary[] {
  if (accessLinks.length === 0 || egressLinks.length === 0) return [];
  const { city, time } = search;
  return city.transit
    .findPaths(search, { accessLinks, egressLinks, time, windowSeconds })
    .map(path => assembleItinerary(city, path, accessLinks, egressLinks));
}

/** Returns the search that runs the other way, from the far end of `itinerary`. */
function reverseSearch(
  search: JourneySearch,
  itinerary: Itinerary
): JourneySearch {
  const time = search.arriveBy ? itinerary.departure : itinerary.arrival;
  return { ...search, time, arriveBy: !search.arriveBy };
}

/**
 * Finds the earliest arrival for each number of rides. As that may take an
 * early bus only to wait, a reverse search adds the latest departure for it.
 */
function findEarliestItineraries(search: JourneySearch, links: LinkPair) {
  const earliest = findItineraries(search, links, 0);
  const postponed = earliest
    .filter(itinerary => listBusSegments(itinerary.segments).length > 1)
    .flatMap(itinerary =>
      findItineraries(reverseSearch(search, itinerary), links, 0)
    )
    .filter(itinerary => getIdleSeconds(itinerary, search) >= 0);
  return [...earliest, ...postponed];
}

/** A long wait between buses widens the window, so that it holds a journey without one. */
function calculateWindowSeconds(search: JourneySearch, earliest: Itinerary[]) {
  const elapsedSeconds = Math.min(
    ...earliest.map(
      item =>
        getIdleSeconds(item, search) +
        getDuration(item) +
        calculateLongTransferPenalty(item.segments)
    )
  );
  return Math.max(
    MIN_WINDOW_SECONDS,
    Math.round(elapsedSeconds * WINDOW_FACTOR)
  );
}

/**
 * Finds the quickest journeys however much they walk, and then those with less
 * walking in a window that reaches past them, to tomorrow's first bus if need be.
 */
function searchOnFoot(search: JourneySearch, [access, egress]: LinkPair) {
  const earliest = findEarliestItineraries(search, [
    removePenalties(access),
    removePenalties(egress),
  ]);
  if (earliest.length === 0) return [];

  const windowSeconds = calculateWindowSeconds(search, earliest);
  // Past the window, a later first bus might make the same transfer.
  const inWindow = findItineraries(
    search,
    [access, egress],
    windowSeconds
  ).filter(
    item =>
      item.transferCount === 0 || getIdleSeconds(item, search) < windowSeconds
  );
  return [...earliest, ...inWindow];
}

function searchWithBike(search: JourneySearch, [access, egress]: LinkPair) {
  const bikeAccess = listBikeLinks(search.city, search.origin, 'pickup');
  const bikeEgress = listBikeLinks(search.city, search.destination, 'return');
  return [
    ...findEarliestItineraries(search, [bikeAccess, egress]),
    ...findEarliestItineraries(search, [access, bikeEgress]),
  ];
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
