import { skipToken, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../helpers/time';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../hooks/useServices';
import { listJourneys, type JourneyRequest } from '../../services/journeys';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** While `inputKey` stays the same, a new `request` keeps the last results on screen. */
export function useJourneys(request: JourneyRequest | null, inputKey = '') {
  const { api } = useServices();
  const isScreenVisible = useIsScreenVisible();

  return useQuery({
    queryKey: ['journeys', inputKey, request],
    queryFn: request
      ? ({ signal }) => listJourneys(api, request, signal)
      : skipToken,
    placeholderData: (journeys, lastQuery) =>
      lastQuery?.queryKey[1] === inputKey ? journeys : undefined,
    enabled: isScreenVisible,
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: REFRESH_INTERVAL_MS,
    // Older results would list buses that have left.
    gcTime: 0,
  });
}
