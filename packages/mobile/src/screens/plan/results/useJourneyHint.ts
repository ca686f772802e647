import { useTranslation } from 'react-i18next';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Journey } from '../../../services/generated';
import { countMinutes } from '../journeyFacts';

const MAX_COUNTDOWN_MINUTES = 60;

/** Returns what the rider most needs to know before setting off. */
export function useJourneyHint(journey: Journey) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const minutesToLeave = useClockValue(nowMs =>
    countMinutes(nowMs, journey.departure)
  );
  const busLeg = journey.legs.find(leg => leg.mode === 'bus');
  const bikeLeg = journey.legs.find(leg => leg.mode === 'bike');

  if (!busLeg) {
    const text = bikeLeg
      ? t('plan.results.bikesAt', {
          count: bikeLeg.bikesAvailable,
          station: bikeLeg.fromName ?? '',
        })
      : t('plan.results.walkOnly');
    return { text, isLive: false };
  }

  const isLive = busLeg.realtime;
  if (minutesToLeave === 0) return { text: t('plan.results.leaveNow'), isLive };
  const isLeavingSoon =
    minutesToLeave > 0 && minutesToLeave <= MAX_COUNTDOWN_MINUTES;
  const text = isLeavingSoon
    ? t('plan.results.leaveIn', { duration: formatDuration(minutesToLeave) })
    : t('plan.results.boarding', {
        time: formatTime(busLeg.start),
        stop: busLeg.fromName ?? '',
      });
  return { text, isLive };
}
