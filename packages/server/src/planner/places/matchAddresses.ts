import { splitWords } from '../search/splitWords.js';
import type { TextMatch } from '../search/textIndex.js';
import type { House, SearchablePlace, Street } from './placeData.js';
import { toAddress, type PlaceIndex } from './placeIndex.js';

/** A number, with an optional letter: `12`, `12a` or `12 a`. */
const HOUSE_NUMBER = /\b\d+(?: ?[a-z])?\b/g;
const MAX_NUMBER_COUNT = 3;
/** Ranks a street whose house number is unmapped below any that has it. */
const MISSING_HOUSE_FACTOR = 0.7;

function normalizeNumber(text: string): string {
  return splitWords(text).join('');
}

/** Without an exact match, 12 also finds 12A or 12-14. */
function findHouse({ houses }: Street, number: string): House | undefined {
  const candidates = houses.filter(
    house => parseInt(house.number, 10) === parseInt(number, 10)
  );
  return (
    candidates.find(house => normalizeNumber(house.number) === number) ??
    candidates[0]
  );
}

/** Tries each number of `query` as the house number: street names have numbers too. */
export function matchAddresses(
  index: PlaceIndex,
  query: string
): TextMatch<SearchablePlace>[] {
  const text = splitWords(query).join(' ');
  const numbers = [...text.matchAll(HOUSE_NUMBER)].slice(0, MAX_NUMBER_COUNT);

  return numbers.flatMap(({ 0: number, index: start }) => {
    const streetQuery = `${text.slice(0, start)} ${text.slice(start + number.length)}`;
    // In "13 Decembrie" the number is part of the name, unless it is typed twice.
    const isNumberInName = (name: string) =>
      splitWords(name).includes(number) &&
      !splitWords(streetQuery).includes(number);
    return index.streetNames
      .searchItems(streetQuery)
      .filter(({ item }) => !isNumberInName(item.name))
      .map(({ item, score }) => {
        const house = findHouse(item, normalizeNumber(number));
        return house
          ? { item: toAddress(item, house), score }
          : { item, score: score * MISSING_HOUSE_FACTOR };
      });
  });
}
