import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createTestTimetable,
  type TestTrip,
} from '../support/testTimetable.js';
import { queryDepartures } from './departureQuery.js';

function createTrip(departure: string, dates?: string[]): TestTrip {
  return {
    dates,
    stopTimes: [
      ['A', departure],
      ['B', '60:00'],
    ],
  };
}

function listTimes(trips: TestTrip[], time: string, stopId = 'A') {
  return queryDepartures(createTestTimetable({ trips }), stopId, time).map(
    departure => departure.time
  );
}

describe('findDepartures', () => {
  it('lists the departures that have not left, earliest first', () => {
    const trips = ['09:30', '08:59', '09:00'].map(time =>
      createTrip(time, ['2027-01-11'])
    );

    expect(listTimes(trips, '2027-01-11T09:00+02:00')).toEqual([
      new Date('2027-01-11T09:00+02:00'),
      new Date('2027-01-11T09:30+02:00'),
    ]);
  });

  it('stops at the limit', () => {
    const trips = Array.from({ length: 12 }, (_, index) =>
      createTrip(`10:${index}`)
    );

    expect(listTimes(trips, '2027-01-11T09:00+02:00').slice(9)).toEqual([
      new Date('2027-01-11T10:09+02:00'),
    ]);
  });

  it("lists yesterday's 24:30 trip at 00:10", () => {
    const trips = [createTrip('24:30', ['2027-01-11'])];

    expect(listTimes(trips, '2027-01-12T00:10+02:00')).toEqual([
      new Date('2027-01-12T00:30+02:00'),
    ]);
  });

  it('lists a trip that started two service days ago', () => {
    const trips = [createTrip('49:00', ['2027-01-10'])];

    expect(listTimes(trips, '2027-01-12T00:10+02:00')).toEqual([
      new Date('2027-01-12T01:00+02:00'),
    ]);
  });

  it('runs on into tomorrow late at night, interleaving both service days', () => {
    const trips = ['23:55', '24:40', '00:20', '05:30'].map(time =>
      createTrip(time)
    );

    expect(listTimes(trips, '2027-01-11T23:50+02:00').slice(0, 4)).toEqual([
      new Date('2027-01-11T23:55+02:00'),
      new Date('2027-01-12T00:20+02:00'),
      new Date('2027-01-12T00:40+02:00'),
      new Date('2027-01-12T05:30+02:00'),
    ]);
  });

  it('looks one week ahead', () => {
    const trips = [createTrip('08:00', ['2027-01-18', '2027-01-19'])];

    expect(listTimes(trips, '2027-01-11T09:00+02:00')).toEqual([
      new Date('2027-01-18T08:00+02:00'),
    ]);
  });

  it("lists nothing at a trip's last stop", () => {
    expect(
      listTimes([createTrip('09:30')], '2027-01-11T09:00+02:00', 'B')
    ).toEqual([]);
  });

  it('lists a circular trip once at its terminus', () => {
    const loop: TestTrip = {
      dates: ['2027-01-11'],
      stopTimes: [
        ['A', '09:10'],
        ['B', '09:20'],
        ['A', '09:30'],
      ],
    };

    expect(listTimes([loop], '2027-01-11T09:00+02:00')).toEqual([
      new Date('2027-01-11T09:10+02:00'),
    ]);
  });

  it('lists nothing where a trip only sets down', () => {
    const trip: TestTrip = {
      stopTimes: [
        ['A', '09:10'],
        ['B', '09:20', { canBoard: false }],
        ['C', '09:30'],
      ],
    };

    expect(listTimes([trip], '2027-01-11T09:00+02:00', 'B')).toEqual([]);
  });
});

describe.each([
  'UTC',
  'Europe/Bucharest',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
])('clock changes, with the process in %s', processTimeZone => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ['2027-03-28', '08:00', '2027-03-28T08:00+03:00'],
    ['2027-03-28', '00:30', '2027-03-27T23:30+02:00'],
    ['2027-03-27', '28:00', '2027-03-28T05:00+03:00'],
    ['2027-10-31', '08:00', '2027-10-31T08:00+02:00'],
    ['2027-10-31', '00:30', '2027-10-31T01:30+03:00'],
    ['2027-10-30', '28:30', '2027-10-31T03:30+02:00'],
  ])('places %s %s at %s', async (date, departure, expected) => {
    vi.stubEnv('TZ', processTimeZone);
    // A new module instance has no service day cached from another time zone.
    vi.resetModules();
    const module = await import('./departureQuery.js');
    const timetable = createTestTimetable({
      trips: [createTrip(departure, [date])],
    });
    const tenMinutesBefore = new Date(
      Date.parse(expected) - 600_000
    ).toISOString();

    expect(
      module.queryDepartures(timetable, 'A', tenMinutesBefore)
    ).toMatchObject([{ time: new Date(expected) }]);
  });
});
