// A service day is a calendar date in the timetable's time zone, counted in
// days from 1970-01-01.
import { Temporal } from 'temporal-polyfill';
import { DAY_MS, HOUR_MS } from '../../helpers/time.js';
import type { Service } from './Timetable.js';

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;

/** Every query needs several start times, and a time zone lookup is slow. */
const startTimeCache = new Map<string, number>();

/** Converts `YYYY-MM-DD` or `YYYYMMDD`. Throws a RangeError for an invalid date. */
export function parseServiceDay(date: string): number {
  const { year, month, day } = Temporal.PlainDate.from(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** Returns `YYYY-MM-DD`. */
export function formatServiceDay(serviceDay: number): string {
  return new Date(serviceDay * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the calendar date of `epochMs`. Trips of earlier days may still be running. */
export function getServiceDay(timeZone: string, epochMs: number): number {
  const { year, month, day } =
    Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(
      timeZone
    );
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

function calculateStartMs(timeZone: string, serviceDay: number): number {
  const noon = Temporal.PlainDate.from(
    formatServiceDay(serviceDay)
  ).toZonedDateTime({ timeZone, plainTime: '12:00' });
  return noon.epochMilliseconds - 12 * HOUR_MS;
}

/**
 * Returns the instant from which the day's stop times count: noon minus 12
 * hours, which is not midnight on the days when the clocks change.
 */
export function getServiceDayStartMs(
  timeZone: string,
  serviceDay: number
): number {
  const key = `${timeZone} ${serviceDay}`;
  let startMs = startTimeCache.get(key);
  if (startMs === undefined) {
    startMs = calculateStartMs(timeZone, serviceDay);
    startTimeCache.set(key, startMs);
  }
  return startMs;
}

export function isServiceActive(service: Service, serviceDay: number): boolean {
  return (
    service.exceptions.get(serviceDay) ??
    (serviceDay >= service.startDay &&
      serviceDay <= service.endDay &&
      service.weekdays[(serviceDay + EPOCH_WEEKDAY_INDEX) % 7] === true)
  );
}
