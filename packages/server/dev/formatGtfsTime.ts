/** Returns `HH:MM:SS`, which may pass 24:00. */
export function formatGtfsTime(seconds: number): string {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}
