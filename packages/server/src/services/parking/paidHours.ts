// Evaluates `activeHours`: OpenStreetMap opening_hours syntax, in city time.
import OpeningHours from 'opening_hours';
import { Temporal } from 'temporal-polyfill';

// The country selects the public holidays. Coordinates serve only solar times,
// which the import refuses.
const LOCATION = { lat: 0, lon: 0, address: { country_code: 'ro', state: '' } };

const parsedHoursCache = new Map<string, OpeningHours>();

export interface PaidHoursState {
  isPaid: boolean;
  /** When `isPaid` next changes; null if it never does. */
  changesAt: Date | null;
}

/** Throws on a syntax error. */
export function parseActiveHours(activeHours: string): OpeningHours {
  const hours =
    parsedHoursCache.get(activeHours) ??
    new OpeningHours(activeHours, LOCATION);
  parsedHoursCache.set(activeHours, hours);
  return hours;
}

// opening_hours reads a Date's local fields, so they carry the city's wall clock.
function encodeWallClock(time: Temporal.ZonedDateTime): Date {
  return new Date(time.year, time.month - 1, time.day, time.hour, time.minute);
}

function decodeWallClock(date: Date, utcOffset: string): Date {
  const { epochMilliseconds } = new Temporal.PlainDateTime(
    date.getFullYear(),
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes()
  ).toZonedDateTime(utcOffset);
  return new Date(epochMilliseconds);
}

function isPaidAt(hours: OpeningHours, time: Temporal.ZonedDateTime): boolean {
  return hours.getState(encodeWallClock(time));
}

function findNextChange(
  hours: OpeningHours,
  time: Temporal.ZonedDateTime
): Date | null {
  const wallClockChange = hours.getNextChange(encodeWallClock(time));
  if (!wallClockChange) return null;

  const changesAt = decodeWallClock(wallClockChange, time.offset);
  const transition = time.getTimeZoneTransition('next');
  if (!transition || changesAt.getTime() < transition.epochMilliseconds) {
    return changesAt;
  }
  // The UTC offset changes first, which may skip or repeat the wall-clock time.
  return isPaidAt(hours, transition) === isPaidAt(hours, time)
    ? findNextChange(hours, transition)
    : new Date(transition.epochMilliseconds);
}

export function getPaidHoursState(
  activeHours: string,
  instant: Date,
  timeZone: string
): PaidHoursState {
  const hours = parseActiveHours(activeHours);
  const time = Temporal.Instant.fromEpochMilliseconds(
    instant.getTime()
  ).toZonedDateTimeISO(timeZone);
  return {
    isPaid: isPaidAt(hours, time),
    changesAt: findNextChange(hours, time),
  };
}
