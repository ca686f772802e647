import { MINUTE_MS } from '../../helpers/time.js';

export const STEP_MINUTES = 15;

/** Each started 15-minute step is billed in full. */
export function countSteps(durationMinutes: number): number {
  return Math.ceil(durationMinutes / STEP_MINUTES);
}

/** Returns the amount due in bani when a per-minute session stops after `elapsedMs`. */
export function calculateStopAmount(
  elapsedMs: number,
  ratePer15MinMinor: number,
  paidMinor: number
): number {
  const startedMinutes = Math.max(1, Math.ceil(elapsedMs / MINUTE_MS));
  const amountMinor = Math.ceil(
    (startedMinutes * ratePer15MinMinor) / STEP_MINUTES
  );
  return Math.min(amountMinor, paidMinor);
}
