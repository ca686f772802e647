import { getEpochMs, HOUR_MS, MINUTE_MS } from '../../helpers/time';
import type { ParkingSession } from '../../services/generated';

const REMINDER_LEAD_MS = 10 * MINUTE_MS;
const EXPIRY_NOTICE_MS = HOUR_MS;

export function isRunning(session: ParkingSession, nowMs: number): boolean {
  return session.status === 'active' && nowMs < getEpochMs(session.endAt);
}

export function hasRecentlyExpired(session: ParkingSession, nowMs: number) {
  const elapsedMs = nowMs - getEpochMs(session.endAt);
  return (
    session.status !== 'pending' &&
    elapsedMs >= 0 &&
    elapsedMs < EXPIRY_NOTICE_MS
  );
}

export function getReminderTimeMs(session: ParkingSession): number {
  return getEpochMs(session.endAt) - REMINDER_LEAD_MS;
}
