import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../helpers/time';
import {
  hasRefetchFailed,
  PAYMENT_QUERY_META,
} from '../../hooks/paymentQueries';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { useServices } from '../../hooks/useServices';
import type { ParkingSession } from '../../services/generated';
import { listSessions } from '../../services/parking';
import { hasRecentlyExpired } from './sessionTime';

export const SESSIONS_QUERY_KEY = ['parking', 'sessions'];

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** The server omits an expired session, which the screen still announces. */
function listExpiredSessions(
  storedSessions: ParkingSession[],
  currentSessions: ParkingSession[],
  nowMs: number
): ParkingSession[] {
  const currentPlates = currentSessions.map(session => session.plate);
  return storedSessions
    .filter(session => hasRecentlyExpired(session, nowMs))
    .filter(session => !currentPlates.includes(session.plate))
    .map(session => ({ ...session, status: 'ended', pendingOrderId: null }));
}

/** Copies the rider's current sessions into the store, which the screens read. */
export function useSessionSync() {
  const { api, stores, clock } = useServices();
  return useQuery({
    queryKey: [...SESSIONS_QUERY_KEY, 'active'],
    queryFn: async ({ signal }) => {
      const { items } = await listSessions(api, { segment: 'active' }, signal);
      stores.parking.setState(({ sessions }) => ({
        sessions: [
          ...items,
          ...listExpiredSessions(sessions, items, clock.getNowMs()),
        ],
      }));
      return items;
    },
    enabled: useIsSignedIn(),
    meta: PAYMENT_QUERY_META,
    // A failed refetch may have been the one that follows a payment.
    refetchInterval: ({ state }) =>
      state.data?.some(session => session.pendingOrderId) ||
      hasRefetchFailed(state)
        ? POLL_INTERVAL_MS
        : false,
  });
}
