import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { getPaidHoursState } from '../../src/services/parking/paidHours.js';

const WEEKDAYS = 'Mo-Fr 08:00-20:00; PH off';
const PAST_MIDNIGHT = 'Mo-Su 08:00-02:00';

function describeState(activeHours: string, instant: string) {
  const { isPaid, changesAt } = getPaidHoursState(
    activeHours,
    new Date(instant),
    'Europe/Bucharest'
  );
  return `${isPaid ? 'paid' : 'free'} until ${changesAt?.toISOString() ?? 'forever'}`;
}

describe.each(['UTC', 'Europe/Bucharest', 'Asia/Tokyo'])(
  'with the process in %s',
  timeZone => {
    beforeAll(() => void vi.stubEnv('TZ', timeZone));
    afterAll(() => void vi.unstubAllEnvs());

    it('never changes around the clock', () => {
      expect(describeState('24/7', '2027-01-11T03:00+02:00')).toBe(
        'paid until forever'
      );
    });

    it('is paid from the first instant of the hours', () => {
      expect(describeState(WEEKDAYS, '2027-01-11T08:00+02:00')).toBe(
        'paid until 2027-01-11T18:00:00.000Z'
      );
    });

    it('is free from the end of Friday until Monday', () => {
      expect(describeState(WEEKDAYS, '2027-01-15T20:00+02:00')).toBe(
        'free until 2027-01-18T06:00:00.000Z'
      );
    });

    it('is free on Orthodox Easter Monday', () => {
      expect(describeState(WEEKDAYS, '2027-05-03T12:00+03:00')).toBe(
        'free until 2027-05-04T05:00:00.000Z'
      );
    });

    it('is paid on Western Easter Monday', () => {
      expect(describeState(WEEKDAYS, '2027-03-29T12:00+03:00')).toBe(
        'paid until 2027-03-29T17:00:00.000Z'
      );
    });

    it.each(['2027-01-11T23:30+02:00', '2027-01-12T01:30+02:00'])(
      'is paid across midnight at %s',
      instant => {
        expect(describeState(PAST_MIDNIGHT, instant)).toBe(
          'paid until 2027-01-12T00:00:00.000Z'
        );
      }
    );

    it('resumes at 08:00 summer time after the spring clock change', () => {
      expect(describeState(PAST_MIDNIGHT, '2027-03-28T02:30+02:00')).toBe(
        'free until 2027-03-28T05:00:00.000Z'
      );
    });

    it('resumes at 08:00 winter time after the autumn clock change', () => {
      expect(describeState(PAST_MIDNIGHT, '2027-10-31T02:30+03:00')).toBe(
        'free until 2027-10-31T06:00:00.000Z'
      );
    });

    it('ends at the spring clock change when that skips the end time', () => {
      expect(describeState('20:00-03:30', '2027-03-28T02:30+02:00')).toBe(
        'paid until 2027-03-28T01:00:00.000Z'
      );
    });

    it('ends in the future during the repeated autumn hour', () => {
      expect(describeState('20:00-03:30', '2027-10-31T03:10+02:00')).toBe(
        'paid until 2027-10-31T01:30:00.000Z'
      );
    });
  }
);
