// Calendar dates as `YYYY-MM-DD`, which compare correctly as strings.
import { Temporal } from 'temporal-polyfill';

export function getCityDate(instant: Date, timeZone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toString();
}

export function addDays(date: string, dayCount: number): string {
  return Temporal.PlainDate.from(date).add({ days: dayCount }).toString();
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return Temporal.PlainDate.from(firstDate).until(lastDate).days;
}

export function getStartOfDay(date: string, timeZone: string): Date {
  const start = Temporal.PlainDate.from(date).toZonedDateTime(timeZone);
  return new Date(start.epochMilliseconds);
}

/** Returns the day's last millisecond. */
export function getEndOfDay(date: string, timeZone: string): Date {
  return new Date(getStartOfDay(addDays(date, 1), timeZone).getTime() - 1);
}
