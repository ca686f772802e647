const TIME_PATTERN = /^(\d{1,3}):([0-5]\d):([0-5]\d)$/;

/** Converts `H:MM:SS`, which may pass 24:00, to seconds. Other text gives null. */
export function parseGtfsTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  return Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3]);
}
