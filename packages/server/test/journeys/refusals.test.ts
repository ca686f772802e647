import { describe, expect, it } from 'vitest';
import { findJourneys, findOutlines } from './testCity.js';

describe('refusals', () => {
  it('refuses an origin far from every street and stop', () => {
    expect(() => findJourneys({}, { from: [0, 9000] })).toThrow(
      'origin_outside_area'
    );
  });

  it('refuses a destination far from every street and stop', () => {
    expect(() => findJourneys({}, { to: [0, 9000] })).toThrow(
      'destination_outside_area'
    );
  });

  it('refuses the same point twice', () => {
    expect(() => findJourneys({}, { to: [10, 0] })).toThrow(
      'same_origin_and_destination'
    );
  });

  it.each(['2025-12-31', '2028-01-01'])(
    'refuses buses on %s, outside the timetable',
    date => {
      expect(() => findJourneys({}, { date })).toThrow(
        'date_outside_timetable'
      );
    }
  );

  it('plans a walk on a date outside the timetable', () => {
    expect(findOutlines({}, { date: '2028-01-01', modes: ['walk'] })).toEqual([
      '09:00-10:40 walk',
    ]);
  });
});
