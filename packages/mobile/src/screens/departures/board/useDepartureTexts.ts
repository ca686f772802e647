import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Departure } from '../../../services/generated';
import { getDelayMinutes, getMinutesLeft, getStatus } from './departureRules';

/** `day` is null for a countdown, and for a clock time on the day of `boardTime`. */
function useTimeTexts(departure: Departure, boardTime: string) {
  const { t } = useTranslation();
  const { formatDate, formatTime, getCityDate } = useFormatters();
  const minutes = useClockValue(nowMs => getMinutesLeft(departure, nowMs));

  function describeDay() {
    const dayCount = differenceInCalendarDays(
      parseISO(getCityDate(departure.time)),
      parseISO(getCityDate(boardTime))
    );
    if (dayCount === 0) return null;
    return dayCount === 1
      ? t('departures.departure.tomorrow')
      : formatDate(departure.time, 'EEEE');
  }

  if (minutes === null) {
    const time = formatTime(departure.time);
    return {
      time,
      day: describeDay(),
      spokenTime: t('departures.departure.atTime', { time }),
    };
  }
  if (minutes === 0) {
    const time = t('departures.departure.now');
    return { time, day: null, spokenTime: time };
  }
  return {
    time: t('departures.departure.minutes', { minutes }),
    day: null,
    spokenTime: t('departures.departure.inMinutes', { count: minutes }),
  };
}

/** Returns a row's texts, and the sentence that a screen reader reads for it. */
export function useDepartureTexts(departure: Departure, boardTime: string) {
  const { t } = useTranslation();
  const { line, direction, platformCode } = departure;
  const { time, day, spokenTime } = useTimeTexts(departure, boardTime);

  const delayMinutes = getDelayMinutes(departure);
  const delayKind = delayMinutes > 0 ? 'late' : 'early';
  const delay =
    delayMinutes === 0
      ? null
      : t(`departures.departure.${delayKind}`, {
          minutes: Math.abs(delayMinutes),
        });
  const platform =
    platformCode === null
      ? null
      : t('departures.departure.platform', { code: platformCode });
  const summary = t('departures.departure.summary', {
    vehicle: t(`departures.vehicles.${line.vehicleType}`),
    line: line.name,
    direction,
  });
  const status = t(`departures.status.${getStatus(departure)}`);
  const sentence = [summary, day, spokenTime, status, delay, platform]
    .filter(Boolean)
    .join(', ');

  return { time, day, delay, platform, sentence };
}

export type DepartureTexts = ReturnType<typeof useDepartureTexts>;
