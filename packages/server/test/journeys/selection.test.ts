import { describe, expect, it } from 'vitest';
import {
  createMondayTrip,
  createStop,
  createTrip,
  findOutlines,
  STOPS,
} from './testCity.js';

describe('walking against the bus', () => {
  const stops = [...STOPS, createStop('D', [600, 0])];

  it('offers no bus that takes longer than the walk', () => {
    const trips = [createMondayTrip('1', 'A 09:00, B 09:08, D 09:16')];

    expect(
      findOutlines({ stops, trips }, { to: [600, 0], modes: ['bus', 'walk'] })
    ).toEqual(['09:00-09:10 walk']);
  });

  it('offers no bus that arrives after a short walk would', () => {
    const trips = [createMondayTrip('1', 'A 09:15, D 09:17')];

    expect(
      findOutlines({ stops, trips }, { to: [600, 0], modes: ['bus', 'walk'] })
    ).toEqual(['09:00-09:10 walk']);
  });

  it('offers that bus when walking is switched off', () => {
    const trips = [createMondayTrip('1', 'A 09:15, D 09:17')];

    expect(
      findOutlines({ stops, trips }, { to: [600, 0], modes: ['bus'] })
    ).toEqual(['09:15-09:17 1']);
  });

  it('omits a long walk while buses run', () => {
    expect(findOutlines({}, { to: [3000, 0], modes: ['bus', 'walk'] })).toEqual(
      ['09:10-09:20 1']
    );
  });

  it('puts a long walk first after the last bus', () => {
    expect(
      findOutlines({}, { to: [3000, 0], time: '23:00', modes: ['bus', 'walk'] })
    ).toEqual(['23:00-23:50 walk', '09:10-09:20 1']);
  });
});

describe('alternatives', () => {
  const createTrips = (lines: string[]) =>
    lines.map((line, index) =>
      createMondayTrip(line, `A 09:1${index}, C 09:3${index}`)
    );

  it('lists at most five journeys', () => {
    const trips = createTrips(['1', '2', '3', '4', '5', '6', '7']);

    expect(findOutlines({ trips })).toHaveLength(5);
  });

  it('repeats one line at most three times, and still lists another', () => {
    const trips = createTrips(['1', '1', '1', '1', '1', '1', '2']);

    expect(findOutlines({ trips })).toEqual([
      '09:10-09:30 1',
      '09:11-09:31 1',
      '09:12-09:32 1',
      '09:16-09:36 2',
    ]);
  });

  it('omits a journey that leaves earlier and arrives later', () => {
    const trips = [
      createMondayTrip('1', 'A 09:10, C 09:30'),
      createMondayTrip('2', 'A 09:09, C 09:31'),
    ];

    expect(findOutlines({ trips })).toEqual(['09:10-09:30 1']);
  });

  it('omits a transfer that gains only a minute', () => {
    const trips = [
      createMondayTrip('1', 'A 09:10, C 09:30'),
      createMondayTrip('2', 'A 09:10, B 09:18'),
      createMondayTrip('3', 'B 09:21, C 09:29'),
    ];

    expect(findOutlines({ trips })).toEqual(['09:10-09:30 1']);
  });

  it('stays on the bus instead of walking far to gain a minute', () => {
    const stops = [...STOPS, createStop('D', [5400, 0])];
    const trips = [createMondayTrip('1', 'A 09:10, D 09:20, C 09:31')];

    expect(findOutlines({ stops, trips })).toEqual(['09:10-09:31 1']);
  });

  it('prefers arriving the evening before to a night at the transfer stop', () => {
    const trips = [
      createTrip('1', 'A 18:00, B 18:10'),
      createTrip('2', 'B 18:20, C 18:30'),
      createTrip('1', 'A 23:30, B 23:40'),
      createTrip('2', 'B 05:30, C 05:40'),
    ];

    expect(findOutlines({ trips }, { time: '06:00', arriveBy: true })).toEqual([
      '18:00-18:30 1 2',
    ]);
  });

  it('prefers the morning bus to a night at the transfer stop', () => {
    const trips = [
      createMondayTrip('1', 'A 23:55, B 24:05'),
      createMondayTrip('2', 'B 29:30, C 29:40'),
      createMondayTrip('3', 'A 29:45, C 30:05'),
    ];

    expect(findOutlines({ trips }, { time: '23:50' })).toEqual([
      '05:45-06:05 3',
    ]);
  });
});
