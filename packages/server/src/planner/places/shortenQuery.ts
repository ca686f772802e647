import { splitWords } from '../search/splitWords.js';

/** Block, staircase, floor and flat with their values; postcode, country and "stop". */
const DETAILS =
  /\b(?:(?:bl|bloc|sc|scara|et|etaj|ap) [a-z]?\d*[a-z]?|\d{6}|romania|statia|stop)\b/g;

/**
 * Removes what riders add to a name but no name contains, such as the city.
 * Returns undefined when `query` has none of it.
 */
export function shortenQuery(
  query: string,
  cityName: string
): string | undefined {
  const words = splitWords(query);
  const cityWords = splitWords(cityName);
  const keptWords = splitWords(words.join(' ').replace(DETAILS, '')).filter(
    word => !cityWords.includes(word)
  );
  return keptWords.length < words.length ? keptWords.join(' ') : undefined;
}
