import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../../helpers/time';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import { getDeletionStatus } from '../../../services/deletion';

export const DELETION_STATUS_QUERY_KEY = ['deletionStatus'];

const BLOCKED_REFETCH_INTERVAL_MS = 15 * SECOND_MS;

/** Refetches when the rider returns to the screen, and polls while it is blocked. */
export function useDeletionStatus() {
  const { api } = useServices();
  const isSignedIn = useIsSignedIn();
  const isScreenVisible = useIsScreenVisible();

  return useQuery({
    queryKey: DELETION_STATUS_QUERY_KEY,
    queryFn: () => getDeletionStatus(api),
    enabled: isSignedIn && isScreenVisible,
    refetchInterval: ({ state }) =>
      state.data?.blockers.length ? BLOCKED_REFETCH_INTERVAL_MS : false,
    // The status of an earlier visit could hide a new blocker or subscription.
    gcTime: 0,
  });
}
