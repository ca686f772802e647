import {
  calculateDistanceMetres,
  type Coordinates,
} from '../geometry/distance.js';
import type { TextMatch } from '../search/textIndex.js';
import { getNameKey } from './extractStreets.js';
import type { Place, SearchablePlace } from './placeData.js';

const MAX_RESULT_COUNT = 10;
// The text score runs from 0 to 1; these are the most that the others add.
const PROMINENCE_WEIGHT = 0.35;
const PROXIMITY_WEIGHT = 0.2;
const HALF_PROXIMITY_METRES = 2000;
/** Namesakes this close are one place: a square and its stop, or two platforms. */
const DUPLICATE_RADIUS_METRES = 300;

function calculateRank(
  { item, score }: TextMatch<SearchablePlace>,
  origin: Coordinates | undefined
): number {
  const distanceMetres = origin ? calculateDistanceMetres(origin, item) : 0;
  const proximity = 1 / (1 + distanceMetres / HALF_PROXIMITY_METRES);
  return (
    score + PROMINENCE_WEIGHT * item.prominence + PROXIMITY_WEIGHT * proximity
  );
}

function isDuplicate(place: Place, other: Place): boolean {
  return (
    calculateDistanceMetres(place, other) < DUPLICATE_RADIUS_METRES &&
    getNameKey(place.name) === getNameKey(other.name)
  );
}

/** Returns the best distinct places, by match, prominence and distance from `origin`. */
export function rankPlaces(
  matches: TextMatch<SearchablePlace>[],
  origin: Coordinates | undefined
): Place[] {
  const rankedMatches = matches
    .map(match => ({ place: match.item, rank: calculateRank(match, origin) }))
    .sort((left, right) => right.rank - left.rank);

  const places: Place[] = [];
  for (const { place } of rankedMatches) {
    if (!places.some(other => isDuplicate(place, other))) places.push(place);
    if (places.length === MAX_RESULT_COUNT) break;
  }
  return places;
}
