import { describe, expect, it } from 'vitest';
import { calculateRideCost } from '../../src/services/bikes/rideCost.js';

const TARIFF = { unlockFeeMinor: 200, ratePerMinuteMinor: 20 };

describe('calculateRideCost', () => {
  it.each([
    { durationMs: 0, expectedMinor: 220 },
    { durationMs: 60_000, expectedMinor: 220 },
    { durationMs: 61_000, expectedMinor: 240 },
    { durationMs: 754_000, expectedMinor: 460 },
  ])(
    'charges $expectedMinor for $durationMs ms',
    ({ durationMs, expectedMinor }) => {
      expect(calculateRideCost(TARIFF, durationMs)).toBe(expectedMinor);
    }
  );

  it('ignores a fraction of a second, as the displayed duration does', () => {
    expect(calculateRideCost(TARIFF, 60_900)).toBe(220);
  });
});
