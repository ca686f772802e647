// Search on Brașov's real data, with queries as locals type them.
import { describe, expect, it } from 'vitest';
import {
  reverseGeocode,
  searchPlaces,
} from '../../src/services/geocoding/geocoding.js';
import { loadBrasovGeocoding } from '../geocoding/brasovGeocoding.js';

const COUNCIL_SQUARE = { lat: 45.6422, lon: 25.5893 };

const { context } = await loadBrasovGeocoding();

describe('place search in Brașov', () => {
  it.each([
    ['gara', 'Gara Brașov', 'train_station'],
    ['train station', 'Gara Brașov', 'train_station'],
    ['p-ta sfatului', 'Piața Sfatului', 'square'],
    ['Piaţa Sfatului', 'Piața Sfatului', 'square'],
    ['sfatului piata', 'Piața Sfatului', 'square'],
    ['sfatlui', 'Piața Sfatului', 'square'],
    ['coresi', 'Coresi Shopping Resort', 'shop'],
    ['afi', 'AFI Brașov', 'shop'],
    ['aeroport', 'Aeroportul Internațional Brașov', 'airport'],
    ['poiana', 'Poiana Brașov', 'district'],
    ['biserica neagra brasov', 'Biserica Neagră', 'worship'],
    ['black church', 'Biserica Neagră', 'worship'],
    ['primaria', 'Primăria Municipiului Brașov', 'culture'],
    ['statia patria', 'Patria', 'stop'],
    ['bd 15 noiembrie', 'Bulevardul 15 Noiembrie', 'street'],
    ['15 noiembrie 78', 'Bulevardul 15 Noiembrie 78', 'address'],
    ['b-dul garii nr. 1a', 'Bulevardul Gării 1A', 'address'],
    ['str. lunga nr 12 bl 3 ap 4', 'Strada Lungă 12', 'address'],
  ])('ranks first for "%s": %s', (query, name, category) => {
    expect(searchPlaces(context, query, COUNCIL_SQUARE)[0]).toMatchObject({
      name,
      category,
    });
  });

  it('lists a long dual carriageway once', () => {
    const places = searchPlaces(context, 'calea bucuresti', COUNCIL_SQUARE);

    expect(
      places.filter(place => place.name === 'Calea București')
    ).toHaveLength(1);
  });
});

describe('reverse geocoding in Brașov', () => {
  it.each([
    ['Piața Sfatului', COUNCIL_SQUARE],
    ['Strada Țebea 1', { lat: 45.66, lon: 25.6 }],
    ['Strada Variște', { lat: 45.63, lon: 25.57 }],
  ])('names %s', (name, point) => {
    expect(reverseGeocode(context, point)?.name).toBe(name);
  });
});
