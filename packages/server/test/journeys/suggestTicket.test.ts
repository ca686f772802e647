import { describe, expect, it } from 'vitest';
import { suggestTicket } from '../../src/services/journeys/suggestTicket.js';
import { createStop, createTrip, findJourneys } from './testCity.js';

const PRODUCTS = [
  {
    id: 'metro',
    priceMinor: 1200,
    validityMinutes: 90,
    fareZones: ['City', 'Suburb'],
  },
  { id: 'city-90', priceMinor: 500, validityMinutes: 90, fareZones: ['City'] },
  { id: 'city-60', priceMinor: 400, validityMinutes: 60, fareZones: ['City'] },
  { id: 'pass', priceMinor: 100, validityMinutes: null, fareZones: ['City'] },
];

/** Walks five minutes, boards at 09:10, and changes once. */
function createJourney(arrivalTime: string, lastZone = 'City') {
  const stops = [
    createStop('A', [0, 0], 'City'),
    createStop('B', [3000, 0], 'City'),
    createStop('C', [6000, 0], lastZone),
  ];
  const trips = [
    createTrip('1', 'A 09:10, B 09:20'),
    createTrip('2', `B 09:30, C ${arrivalTime}`),
  ];
  return findJourneys({ stops, trips }, { from: [0, 300] })[0];
}

describe('suggestTicket', () => {
  it('takes the cheapest ticket that lasts from first boarding to last alighting', () => {
    expect(suggestTicket(createJourney('10:10'), PRODUCTS)?.productId).toBe(
      'city-60'
    );
  });

  it('takes a longer ticket for a minute more', () => {
    expect(suggestTicket(createJourney('10:11'), PRODUCTS)?.productId).toBe(
      'city-90'
    );
  });

  it('takes the ticket that lists every zone', () => {
    expect(
      suggestTicket(createJourney('09:40', 'Suburb'), PRODUCTS)?.productId
    ).toBe('metro');
  });

  it('says from when a purchase lasts to the last stop', () => {
    expect(
      suggestTicket(createJourney('09:40'), PRODUCTS)?.earliestPurchase
    ).toEqual(new Date('2027-01-11T08:40+02:00'));
  });

  it('names none for a zone that no ticket lists', () => {
    expect(
      suggestTicket(createJourney('09:40', 'Mountain'), PRODUCTS)
    ).toBeNull();
  });

  it('names none when no ticket lasts long enough', () => {
    expect(suggestTicket(createJourney('10:41'), PRODUCTS)).toBeNull();
  });
});
