// Reads a query as a place followed by its street or district: "lidl tractorul".
import type { Coordinates } from '../geometry/distance.js';
import { splitWords } from '../search/splitWords.js';
import type { TextMatch } from '../search/textIndex.js';
import type { SearchablePlace } from './placeData.js';
import type { PlaceIndex } from './placeIndex.js';
import { findNearest } from './proximity.js';

const MAX_NAME_WORD_COUNT = 3;
const STREET_RADIUS_METRES = 200;
const DISTRICT_RADIUS_METRES = 1500;

/** Returns a test for lying near the street or a district that `query` names. */
function createLocationFilter(index: PlaceIndex, query: string) {
  const streetPoints =
    index.streetNames.searchItems(query)[0]?.item.points ?? [];
  const districts = index.landmarkNames
    .searchItems(query)
    .map(({ item }) => item)
    .filter(({ category }) => category === 'district');
  return (point: Coordinates) =>
    findNearest(streetPoints, point, STREET_RADIUS_METRES) !== undefined ||
    findNearest(districts, point, DISTRICT_RADIUS_METRES) !== undefined;
}

/** Tries the longest name first, and takes the rest of `query` as its location. */
export function matchBranches(
  index: PlaceIndex,
  query: string
): TextMatch<SearchablePlace>[] {
  // A single letter is the prefix of too many names to be worth a search.
  const words = splitWords(query).filter(word => word.length > 1);
  const maxWordCount = Math.min(MAX_NAME_WORD_COUNT, words.length - 1);
  for (let wordCount = maxWordCount; wordCount >= 1; wordCount--) {
    const name = words.slice(0, wordCount).join(' ');
    const location = words.slice(wordCount).join(' ');
    const isAtLocation = createLocationFilter(index, location);
    const matches = index.landmarkNames
      .searchItems(name)
      .filter(({ item }) => isAtLocation(item));
    if (matches.length > 0) return matches;
  }
  return [];
}
