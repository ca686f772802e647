// Rates a match from 0 to 1. Unlike a BM25 score, the rating is comparable
// between indexes and can be weighed against distance.

/** Words that say what kind of street a name is; riders omit or confuse them. */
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
const WRONG_STREET_TYPE_FACTOR = 0.75;
const UNMATCHED_WORDS_PENALTY = 0.25;
const UNMATCHED_START_PENALTY = 0.1;

/** Returns `words` without street types, unless nothing else would be left. */
export function listDistinctiveWords(words: string[]): string[] {
  const distinctiveWords = words.filter(word => !STREET_TYPES.has(word));
  return distinctiveWords.length > 0 ? distinctiveWords : words;
}

function rateWord(queryWord: string, word: string): number {
  if (word === queryWord) return 1;
  if (!word.startsWith(queryWord)) return 0;
  const typedFraction = queryWord.length / word.length;
  return PREFIX_QUALITY + PREFIX_LENGTH_QUALITY * typedFraction;
}

/** Rates how much of the name the query accounts for; its first word counts extra. */
function rateCoverage(nameWords: string[], matchedWords: string[]): number {
  const words = listDistinctiveWords(nameWords);
  const unmatchedWords = words.filter(word => !matchedWords.includes(word));
  if (unmatchedWords.length === 0) return 1;

  const startPenalty =
    unmatchedWords[0] === words[0] ? UNMATCHED_START_PENALTY : 0;
  const unmatchedFraction = unmatchedWords.length / words.length;
  return 1 - startPenalty - UNMATCHED_WORDS_PENALTY * unmatchedFraction;
}

/** `matchedWords` are the item's name words and keywords that the query found. */
export function scoreMatch(
  queryWords: string[],
  nameWords: string[],
  matchedWords: string[]
): number {
  const distinctiveWords = listDistinctiveWords(queryWords);
  let qualitySum = 0;
  for (const queryWord of distinctiveWords) {
    const ratings = matchedWords.map(word => {
      const rating = rateWord(queryWord, word) || TYPO_QUALITY;
      return nameWords.includes(word) ? rating : rating * KEYWORD_FACTOR;
    });
    qualitySum += Math.max(...ratings);
  }

  const hasWrongStreetType = queryWords.some(
    word => !distinctiveWords.includes(word) && !nameWords.includes(word)
  );
  const quality =
    (qualitySum / distinctiveWords.length) *
    (hasWrongStreetType ? WRONG_STREET_TYPE_FACTOR : 1);
  const score = quality * rateCoverage(nameWords, matchedWords);

  // A query such as "zoo" asks for a kind of place, however long its name is.
  const isKeywordQuery = queryWords.every(
    word => matchedWords.includes(word) && !nameWords.includes(word)
  );
  return isKeywordQuery ? Math.max(score, KEYWORD_FACTOR) : score;
}
