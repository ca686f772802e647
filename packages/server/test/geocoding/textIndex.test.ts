import { describe, expect, it } from 'vitest';
import { createTextIndex } from '../../src/planner/search/textIndex.js';

const NAMES = [
  'Piața Sfatului',
  'Strada Ștefan cel Mare',
  'Bulevardul Eroilor',
  'Biserica Sfântul Nicolae',
  'Gara',
  'Terminal Gara',
  'Garajul Central',
  'Școala 1907',
];

function searchNames(query: string): string[] {
  return createTextIndex(NAMES, name => ({ name }))
    .searchItems(query)
    .map(match => match.item);
}

describe('text index', () => {
  it.each([
    ['upper case', 'PIAȚA SFATULUI', 'Piața Sfatului'],
    ['missing diacritics', 'stefan', 'Strada Ștefan cel Mare'],
    ['cedilla diacritics', 'Ştefan', 'Strada Ștefan cel Mare'],
    ['str.', 'str. stefan', 'Strada Ștefan cel Mare'],
    ['bd.', 'bd. eroilor', 'Bulevardul Eroilor'],
    ['b-dul', 'b-dul eroilor', 'Bulevardul Eroilor'],
    ['p-ța', 'p-ța sfatului', 'Piața Sfatului'],
    ['p.ța', 'p.ța sfatului', 'Piața Sfatului'],
    ['sf.', 'sf. nicolae', 'Biserica Sfântul Nicolae'],
    ['a wrong street type', 'str. eroilor', 'Bulevardul Eroilor'],
    ['word order', 'mare stefan', 'Strada Ștefan cel Mare'],
    ['unfinished words', 'pia sfat', 'Piața Sfatului'],
    ['a missing letter', 'sftului', 'Piața Sfatului'],
    ['a wrong letter', 'eroiler', 'Bulevardul Eroilor'],
    ['swapped letters', 'eriolor', 'Bulevardul Eroilor'],
  ])('forgives %s', (_variation, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('ranks the whole name above a name that contains it', () => {
    expect(searchNames('gara')[0]).toBe('Gara');
  });

  it('requires every word of the query', () => {
    expect(searchNames('piata eroilor')).toEqual([]);
  });

  it('allows no typo in a number', () => {
    expect(searchNames('1908')).toEqual([]);
  });

  it('finds nothing for a query without words', () => {
    expect(searchNames(' .-\u0000 ')).toEqual([]);
  });

  it('ranks a keyword below a name', () => {
    const index = createTextIndex(
      [{ name: 'Coresi', keywords: 'mall' }, { name: 'Mall' }],
      item => item
    );

    const names = index.searchItems('mall').map(match => match.item.name);

    expect(names).toEqual(['Mall', 'Coresi']);
  });
});
