// Name search that forgives case, diacritics, abbreviations, word order,
// unfinished words and a typo.
import MiniSearch, { type Query } from 'minisearch';
import { listDistinctiveWords, scoreMatch } from './scoreMatch.js';
import { splitWords } from './splitWords.js';

const MIN_TYPO_WORD_LENGTH = 4;
const MAX_QUERY_WORD_COUNT = 10;

interface SearchText {
  name: string;
  /** Further words that find the item, ranked below a match in `name`. */
  keywords?: string;
}

export interface TextMatch<Item> {
  item: Item;
  /** From 0 to 1, where 1 is the whole name spelled correctly. */
  score: number;
}

interface TextIndex<Item> {
  /** Returns the items that match every word of `query`, best match first. */
  searchItems(query: string): TextMatch<Item>[];
}

/** Edit distance counts two swapped letters as two typos, so list them apart. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word.charAt(index + 1) +
      word.charAt(index) +
      word.slice(index + 2)
  );
}

function createWordQuery(word: string): Query {
  if (word.length < MIN_TYPO_WORD_LENGTH || /\d/.test(word)) {
    return { queries: [word], prefix: true };
  }
  return {
    combineWith: 'OR',
    queries: [
      { queries: [word], prefix: true, fuzzy: 1 },
      ...listTranspositions(word),
    ],
  };
}

export function createTextIndex<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => SearchText
): TextIndex<Item> {
  const documents = items.map((item, id) => ({ ...getSearchText(item), id }));
  const nameWords = documents.map(document => splitWords(document.name));
  const engine = new MiniSearch({
    fields: ['name', 'keywords'],
    tokenize: splitWords,
  });
  engine.addAll(documents);

  return {
    searchItems(query) {
      const queryWords = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
      const queries = listDistinctiveWords(queryWords).map(createWordQuery);
      return engine
        .search({ combineWith: 'AND', queries })
        .map(({ id, terms }) => ({
          item: items[id as number]!,
          score: scoreMatch(queryWords, nameWords[id as number]!, terms),
        }))
        .sort((left, right) => right.score - left.score);
    },
  };
}
