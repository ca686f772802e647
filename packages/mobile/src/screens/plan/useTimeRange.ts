import { useClockValue } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import type { Journey } from '../../services/generated';

/** The departure carries its date unless the journey leaves today. */
export function useTimeRange(journey: Journey) {
  const { formatShortDateTime, formatTime } = useFormatters();
  const departure = useClockValue(nowMs =>
    formatShortDateTime(journey.departure, nowMs)
  );
  return { departure, arrival: formatTime(journey.arrival) };
}
