import type { Config } from '../../config/config.js';
import { MINUTE_MS } from '../../helpers/time.js';

export interface BikeTariff {
  unlockFeeMinor: number;
  ratePerMinuteMinor: number;
}

export function getBikeTariff(config: Config): BikeTariff {
  return {
    unlockFeeMinor: config.BIKE_UNLOCK_FEE_MINOR,
    ratePerMinuteMinor: config.BIKE_RATE_PER_MINUTE_MINOR,
  };
}

/** The first minute starts when the bike unlocks, so the result is at least 1. */
export function countStartedMinutes(durationMs: number): number {
  return Math.max(1, Math.ceil(durationMs / MINUTE_MS));
}

/** Returns the cost in bani. Each started minute is billed in full. */
export function calculateRideCost(
  tariff: BikeTariff,
  durationMs: number
): number {
  const minuteCount = countStartedMinutes(durationMs);
  return tariff.unlockFeeMinor + minuteCount * tariff.ratePerMinuteMinor;
}
