export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export function getEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `mm:ss` up to `60:00` and `h:mm:ss` above. A negative duration is 0. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const totalMinutes = Math.floor(totalSeconds / 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  if (totalSeconds * SECOND_MS <= HOUR_MS) {
    return `${padTwoDigits(totalMinutes)}:${seconds}`;
  }
  const hours = Math.floor(totalMinutes / 60);
  return `${hours}:${padTwoDigits(totalMinutes % 60)}:${seconds}`;
}
