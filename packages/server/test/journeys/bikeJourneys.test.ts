import { describe, expect, it } from 'vitest';
import type { TravelMode } from '../../src/planner/journeys/Journey.js';
import {
  createStation,
  createWay,
  getGridPosition,
} from '../support/testStreets.js';
import { createMondayTrip, findJourneys, findOutlines } from './testCity.js';

const WEST = createStation('west', getGridPosition([0, 0]));
const CENTRE = createStation('centre', getGridPosition([3000, 0]));
const EAST = createStation('east', getGridPosition([6000, 0]));
const ways = [createWay('0,0 6000,0')];

describe('shared bikes', () => {
  it('names the stations and their counts', () => {
    const stations = [
      { ...WEST, bikesAvailable: 3 },
      { ...EAST, docksAvailable: 9 },
    ];

    const [journey] = findJourneys({ ways, stations }, { modes: ['bike'] });

    expect(journey.legs).toMatchObject([
      {
        mode: 'bike',
        fromStationId: 'west',
        toStationId: 'east',
        bikesAvailable: 3,
        docksAvailable: 9,
      },
    ]);
  });

  it.each([
    ['the start has no bike', [{ ...WEST, bikesAvailable: 0 }, EAST]],
    ['the start is not renting', [{ ...WEST, isRenting: false }, EAST]],
    ['the end has no free dock', [WEST, { ...EAST, docksAvailable: 0 }]],
    ['the end takes no returns', [WEST, { ...EAST, isReturning: false }]],
  ])('offers no ride when %s', (_condition, stations) => {
    expect(findOutlines({ ways, stations }, { modes: ['bike'] })).toEqual([]);
  });

  it('walks past an empty station to the next', () => {
    const next = createStation('next', getGridPosition([390, 0]));
    const stations = [{ ...WEST, bikesAvailable: 0 }, next, EAST];

    expect(findOutlines({ ways, stations }, { modes: ['bike'] })).toEqual([
      '09:00-09:29 walk bike',
    ]);
  });

  it('follows the streets from a station deep in a pedestrian zone', () => {
    const square = createStation('square', getGridPosition([0, 200]));
    const city = {
      ways: [...ways, createWay('0,0 0,200', { highway: 'pedestrian' })],
      stations: [square, EAST],
    };

    const [journey] = findJourneys(city, { from: [0, 200], modes: ['bike'] });

    expect(journey.legs).toMatchObject([
      { mode: 'bike', distanceMetres: 6200, isEstimated: false },
    ]);
  });

  it('rides to a bus', () => {
    const trips = [createMondayTrip('1', 'B 09:20, C 09:25')];
    const city = { ways, trips, stations: [WEST, CENTRE] };

    expect(findOutlines(city, { modes: ['bus', 'bike'] })).toEqual([
      '09:06-09:25 bike 1',
    ]);
  });

  it('rides on from a bus, in the direction of the one-way streets', () => {
    const city = {
      ways: [
        createWay('3000,0 6000,0 6000,900 3000,900 3000,0', { oneway: 'yes' }),
      ],
      trips: [createMondayTrip('1', 'A 09:05, B 09:10')],
      stations: [CENTRE, EAST],
    };

    expect(findOutlines(city, { modes: ['bus', 'bike'] })).toEqual([
      '09:05-09:23 1 bike',
      '09:05-09:48 1 walk',
    ]);
  });

  it('needs a bike at the station after the bus', () => {
    const trips = [createMondayTrip('1', 'A 09:05, B 09:10')];
    const stations = [{ ...CENTRE, bikesAvailable: 0 }, EAST];

    expect(
      findOutlines({ ways, trips, stations }, { modes: ['bus', 'bike'] })
    ).toEqual(['09:05-09:48 1 walk']);
  });

  it('ends a ride at the arrive-by time', () => {
    const city = { ways, stations: [WEST, EAST] };

    expect(findOutlines(city, { modes: ['bike'], arriveBy: true })).toEqual([
      '08:33-09:00 bike',
    ]);
  });

  it('keeps a bus-only choice when the bike wins by far', () => {
    const trips = [createMondayTrip('1', 'A 11:00, C 11:45')];
    const city = { ways, trips, stations: [WEST, EAST] };

    expect(findOutlines(city, { modes: ['bus', 'bike'] })).toEqual([
      '09:00-09:26 bike',
      '11:00-11:45 1',
    ]);
  });
});

describe('mode toggles', () => {
  const BUS = '09:50-10:20 1';
  const BIKE = '09:00-09:13 bike';
  const WALK = '09:00-09:38 walk';

  it.each<[TravelMode[], string[]]>([
    [['bus'], [BUS]],
    [['bike'], [BIKE]],
    [['walk'], [WALK]],
    [
      ['bus', 'bike'],
      [BIKE, BUS],
    ],
    [
      ['bus', 'walk'],
      [BUS, WALK],
    ],
    [
      ['bike', 'walk'],
      [BIKE, WALK],
    ],
    [
      ['bus', 'bike', 'walk'],
      [BIKE, WALK, BUS],
    ],
  ])('%j gives %j', (modes, expected) => {
    const trips = [createMondayTrip('1', 'A 09:50, B 10:20')];
    const city = { ways, trips, stations: [WEST, CENTRE] };

    expect(findOutlines(city, { to: [3000, 0], modes })).toEqual(expected);
  });
});
