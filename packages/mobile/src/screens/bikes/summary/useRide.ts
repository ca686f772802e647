import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../../helpers/time';
import { PAYMENT_QUERY_META } from '../../../hooks/paymentQueries';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import { getBikeRide } from '../../../services/bikes';
import { BIKE_RIDES_QUERY_KEY } from '../ride/useCurrentRides';

const PAYMENT_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Queries one ride, starting from the stored copy, until its charge has a result. */
export function useRide(rideId: string) {
  const { api } = useServices();
  const isScreenVisible = useIsScreenVisible();
  // Not `initialData`, which the reset at a change of user would bring back.
  const storedRide = useAppStore('bikes', ({ ride }) =>
    ride?.id === rideId ? ride : undefined
  );

  const { data, error, refetch } = useQuery({
    queryKey: [...BIKE_RIDES_QUERY_KEY, rideId],
    queryFn: () => getBikeRide(api, rideId),
    enabled: useIsSignedIn(),
    meta: PAYMENT_QUERY_META,
    refetchInterval: ({ state }) =>
      isScreenVisible &&
      state.data?.paymentStatus === 'pending' &&
      PAYMENT_POLL_INTERVAL_MS,
  });

  return { data: data ?? storedRide, error, refetch };
}
