// Formats instants in the city's time zone, whatever the phone's.
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ro } from 'date-fns/locale/ro';
import { parseISO } from 'date-fns/parseISO';
import {
  DAY_MS,
  getEpochMs,
  HOUR_MS,
  padTwoDigits,
  type Instant,
} from './time';

const DATE_LOCALES = { en: enGB, ro };
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
/** A clock time this far ahead is unambiguous, also across midnight. */
const MAX_DATELESS_OFFSET_MS = 4 * HOUR_MS;

export function createCityTimeFormatters(
  language: keyof typeof DATE_LOCALES,
  timeZone: string
) {
  const numericFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hour12: false,
  });

  function getWallClock(instant: Instant) {
    const [day, month, year, hour, minute, second] =
      numericFormat.format(getEpochMs(instant)).match(/\d+/g) ?? [];
    // With `hour12: false`, some engines write the hour after midnight as 24.
    const time = `${padTwoDigits(Number(hour) % 24)}:${minute}`;
    return { date: `${year}-${month}-${day}`, time, second };
  }

  /** Returns `YYYY-MM-DD`. A value already in that form is returned unchanged. */
  function getCityDate(instant: Instant): string {
    return typeof instant === 'string' && CALENDAR_DATE_PATTERN.test(instant)
      ? instant
      : getWallClock(instant).date;
  }

  /** `11 Jan`, or another date-fns `pattern` without time fields. */
  function formatDate(instant: Instant, pattern = 'd\u00a0MMM'): string {
    const locale = DATE_LOCALES[language];
    return format(parseISO(getCityDate(instant)), pattern, { locale });
  }

  /** `11 January 2027`, with no line break after the day. */
  function formatLongDate(instant: Instant): string {
    return formatDate(instant, 'd\u00a0MMMM yyyy');
  }

  /** `09:28` */
  function formatTime(instant: Instant): string {
    return getWallClock(instant).time;
  }

  /** `09:28:07` */
  function formatTimeWithSeconds(instant: Instant): string {
    const { time, second } = getWallClock(instant);
    return `${time}:${second}`;
  }

  /** `11 Jan, 09:28` */
  function formatDateTime(instant: Instant): string {
    return `${formatDate(instant)}, ${formatTime(instant)}`;
  }

  /** `09:28` on the city date of `reference` or soon after it, otherwise `11 Jan, 09:28`. */
  function formatShortDateTime(instant: Instant, reference: Instant): string {
    const offsetMs = getEpochMs(instant) - getEpochMs(reference);
    const isSoon = offsetMs >= 0 && offsetMs <= MAX_DATELESS_OFFSET_MS;
    return isSoon || getCityDate(instant) === getCityDate(reference)
      ? formatTime(instant)
      : formatDateTime(instant);
  }

  /** Adds calendar days and keeps the clock time, also across a clock change. */
  function addCityDays(epochMs: number, dayCount: number): number {
    const getWallTimeMs = (instant: Instant) =>
      getEpochMs(`${getCityDate(instant)}T${formatTime(instant)}Z`);
    const shiftMs = dayCount * DAY_MS;
    const wallShiftMs =
      getWallTimeMs(epochMs + shiftMs) - getWallTimeMs(epochMs);
    return epochMs + shiftMs - (wallShiftMs - shiftMs);
  }

  return {
    addCityDays,
    getCityDate,
    formatDate,
    formatLongDate,
    formatTime,
    formatTimeWithSeconds,
    formatDateTime,
    formatShortDateTime,
  };
}
