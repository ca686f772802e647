import type { Config } from '../../config/config.js';
import { SECOND_MS } from '../../helpers/time.js';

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

/** Counts whole seconds, as the rider's timer does. The first minute starts at 0:00. */
export function countStartedMinutes(durationMs: number): number {
  const durationSeconds = Math.floor(durationMs / SECOND_MS);
  return Math.max(1, Math.ceil(durationSeconds / 60));
}

/** Returns the cost in bani. Each started minute is billed in full. */
export function calculateRideCost(
  tariff: BikeTariff,
  durationMs: number
): number {
  const minuteCount = countStartedMinutes(durationMs);
  return tariff.unlockFeeMinor + minuteCount * tariff.ratePerMinuteMinor;
}
