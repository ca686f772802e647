// Rates a match from 0 to 1. Unlike a BM25 score, the rating is comparable
// between indexes and can be weighed against distance.

/** Words that say what kind of street a name is; riders often leave them out. */
const STREET_TYPES = new Set([
  'aleea',
  'bulevardul',
  'calea',
  'fundatura',
  'soseaua',
  'strada',
]);

const PREFIX_QUALITY = 0.7;
const PREFIX_LENGTH_QUALITY = 0.25;
const TYPO_QUALITY = 0.55;
const KEYWORD_FACTOR = 0.7;
const COVERAGE_WEIGHT = 0.3;

function rateWord(queryWord: string, word: string): number {
  if (word === queryWord) return 1;
  if (!word.startsWith(queryWord)) return 0;
  const typedFraction = queryWord.length / word.length;
  return PREFIX_QUALITY + PREFIX_LENGTH_QUALITY * typedFraction;
}

/** Returns the fraction of the name's distinctive words that the query matches. */
function calculateCoverage(nameWords: string[], matchedWords: string[]) {
  const unmatchedWords = nameWords.filter(
    word => !matchedWords.includes(word) && !STREET_TYPES.has(word)
  );
  return 1 - unmatchedWords.length / Math.max(nameWords.length, 1);
}

/** `matchedWords` are the item's name words and keywords that the query found. */
export function scoreMatch(
  queryWords: string[],
  nameWords: string[],
  matchedWords: string[]
): number {
  let qualitySum = 0;
  for (const queryWord of queryWords) {
    const ratings = matchedWords.map(word => {
      const rating = rateWord(queryWord, word) || TYPO_QUALITY;
      return nameWords.includes(word) ? rating : rating * KEYWORD_FACTOR;
    });
    qualitySum += Math.max(...ratings);
  }
  const coverage = calculateCoverage(nameWords, matchedWords);
  const quality = qualitySum / queryWords.length;
  return quality * (1 - COVERAGE_WEIGHT + COVERAGE_WEIGHT * coverage);
}
