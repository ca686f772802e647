import { describe, expect, it } from 'vitest';
import { createWay } from '../support/testStreets.js';
import {
  createMondayTrip,
  createStop,
  createTrip,
  findJourneys,
  findOutlines,
  STOPS,
} from './testCity.js';

describe('times', () => {
  it('leaves as late as the first bus allows', () => {
    expect(findOutlines({}, { from: [0, 300] })).toEqual([
      '09:05-09:30 walk 1',
    ]);
  });

  it('takes the last first bus that makes the transfer', () => {
    const trips = [
      createMondayTrip('1', 'A 09:05, B 09:15'),
      createMondayTrip('1', 'A 11:35, B 11:45'),
      createMondayTrip('2', 'B 11:50, C 12:00'),
    ];

    expect(findOutlines({ trips })).toEqual(['11:35-12:00 1 2']);
  });

  it('lists the latest departure first for arrive-by', () => {
    const trips = [
      createMondayTrip('1', 'A 08:20, C 08:40'),
      createMondayTrip('1', 'A 08:40, C 09:00'),
      createMondayTrip('1', 'A 08:41, C 09:01'),
    ];

    expect(findOutlines({ trips }, { arriveBy: true })).toEqual([
      '08:40-09:00 1',
      '08:20-08:40 1',
    ]);
  });

  it("boards yesterday's trip after midnight", () => {
    const trips = [createTrip('N', 'A 24:30, C 24:50')];

    expect(findOutlines({ trips }, { time: '00:10' })).toEqual([
      '00:30-00:50 N',
    ]);
  });

  it("offers tomorrow's first bus after the last", () => {
    expect(findOutlines({}, { time: '23:50' })).toEqual(['09:10-09:30 1']);
  });

  it.each([
    ['2027-03-27', '2027-03-28T06:10:00Z'],
    ['2027-10-30', '2027-10-31T07:10:00Z'],
  ])(
    'finds the 09:10 bus across the clock change in the night of %s',
    (date, expectedDeparture) => {
      const [journey] = findJourneys({}, { date, time: '22:00' });

      expect(journey.departure).toEqual(new Date(expectedDeparture));
    }
  );

  it('takes a later trip that overtakes an earlier one', () => {
    const trips = [
      createTrip('1', 'A 09:05, B 09:25, C 09:45'),
      createTrip('1', 'A 09:10, B 09:18, C 09:26'),
    ];

    expect(findOutlines({ trips })).toEqual(['09:10-09:26 1']);
  });

  it('walks further than usual when no stop is near', () => {
    expect(findOutlines({}, { to: [6000, 2100] })).toEqual([
      '09:10-10:05 1 walk',
    ]);
  });
});

describe('transfers', () => {
  const trips = [
    createMondayTrip('1', 'A 09:00, B 09:10'),
    createMondayTrip('2', 'B 09:11, C 09:21'),
    createMondayTrip('2', 'B 09:12, C 09:22'),
    createMondayTrip('2', 'B 09:20, C 09:30'),
  ];

  it('allows two minutes to change at one stop', () => {
    expect(findOutlines({ trips })).toEqual(['09:00-09:22 1 2']);
  });

  it("keeps the feed's longer minimum time", () => {
    const transfers = [{ from: 'B', to: 'B', minTransferSeconds: 300 }];

    expect(findOutlines({ trips, transfers })).toEqual(['09:00-09:30 1 2']);
  });

  it('makes no transfer that the feed forbids', () => {
    const transfers = [{ from: 'B', to: 'B', type: 'forbidden' as const }];

    expect(findOutlines({ trips, transfers })).toEqual([]);
  });

  it('allows for the walk round the block between two close stops', () => {
    const city = {
      stops: [...STOPS, createStop('D', [3060, 0])],
      ways: [createWay('3000,0 3000,200 3060,200 3060,0')],
      trips: [
        createMondayTrip('1', 'A 09:00, B 09:10'),
        createMondayTrip('2', 'D 09:14, C 09:24'),
        createMondayTrip('2', 'D 09:17, C 09:27'),
      ],
    };

    expect(findOutlines(city)).toEqual(['09:00-09:27 1 walk 2']);
  });

  it('changes at a shared stop instead of walking to an earlier one', () => {
    const city = {
      stops: [
        ...STOPS,
        createStop('D', [2000, 0]),
        createStop('E', [2000, 150]),
      ],
      trips: [
        createMondayTrip('1', 'A 09:00, D 09:05, B 09:10'),
        createMondayTrip('2', 'E 09:10, B 09:15, C 09:25'),
      ],
    };

    expect(findOutlines(city)).toEqual(['09:00-09:25 1 2']);
  });
});

describe('live data', () => {
  const trips = [
    createMondayTrip('1', 'A 08:58, B 09:08, C 09:18'),
    createMondayTrip('1', 'A 09:10, B 09:20, C 09:30'),
  ];

  it('catches a bus that is late', () => {
    const updates = [{ tripIndex: 0, delaySeconds: 240 }];

    expect(findOutlines({ trips, updates })[0]).toBe('09:02-09:22 1');
  });

  it('omits a cancelled trip', () => {
    const updates = [{ tripIndex: 1, isCancelled: true }];

    expect(findOutlines({ trips, updates })).toEqual([]);
  });

  it('does not alight at a skipped stop', () => {
    const updates = [{ tripIndex: 1, skippedPosition: 1 }];

    expect(findOutlines({ trips, updates }, { to: [3000, 0] })).toEqual([]);
  });
});
