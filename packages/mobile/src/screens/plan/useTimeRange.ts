import { useClockValue } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import type { Journey } from '../../services/generated';
import { countMinutes } from './journeyFacts';

const MAX_UNDATED_MINUTES = 180;

/** The departure carries its date unless the journey leaves today or soon. */
export function useTimeRange(journey: Journey) {
  const { formatShortDateTime, formatTime } = useFormatters();
  const departure = useClockValue(nowMs =>
    Math.abs(countMinutes(nowMs, journey.departure)) < MAX_UNDATED_MINUTES
      ? formatTime(journey.departure)
      : formatShortDateTime(journey.departure, nowMs)
  );
  return { departure, arrival: formatTime(journey.arrival) };
}
