import { useAppStore } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClockValue';
import type { ParkingSession } from '../../services/generated';

/** Returns the stored sessions that match now, and re-renders when that set changes. */
export function useStoredSessions(
  isMatch: (session: ParkingSession, nowMs: number) => boolean
): ParkingSession[] {
  const sessions = useAppStore('parking', state => state.sessions);
  const matchingIds = useClockValue(nowMs =>
    sessions
      .filter(session => isMatch(session, nowMs))
      .map(session => session.id)
      .join()
  );
  return sessions.filter(session => matchingIds.includes(session.id));
}
