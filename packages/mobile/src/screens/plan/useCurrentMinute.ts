import { MINUTE_MS } from '../../helpers/time';
import { useClockValue } from '../../hooks/useClockValue';

/** Returns the start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useClockValue(nowMs => nowMs - (nowMs % MINUTE_MS));
}
