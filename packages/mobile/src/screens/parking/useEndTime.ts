import { getEpochMs, MINUTE_MS } from '../../helpers/time';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns the formatted time `minutes` after `startsAt`, or after now. */
export function useEndTime(minutes: number, startsAt?: string): string {
  const { formatShortDateTime } = useFormatters();
  return useClockValue(nowMs => {
    const endMs = getEpochMs(startsAt ?? nowMs) + minutes * MINUTE_MS;
    return formatShortDateTime(endMs, nowMs);
  });
}
