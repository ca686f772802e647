import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../../helpers/time';
import { PAYMENT_QUERY_META } from '../../../hooks/paymentQueries';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import { getBikeRide } from '../../../services/bikes';
import { BIKE_RIDES_QUERY_KEY } from '../ride/useCurrentRides';

const PAYMENT_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Queries one ride, starting from the stored copy, until its charge has a result. */
export function useRide(rideId: string) {
  const { api, stores } = useServices();
  const isScreenVisible = useIsScreenVisible();

  return useQuery({
    queryKey: [...BIKE_RIDES_QUERY_KEY, rideId],
    queryFn: () => getBikeRide(api, rideId),
    initialData() {
      const { ride } = stores.bikes.getState();
      return ride?.id === rideId ? ride : undefined;
    },
    enabled: useIsSignedIn(),
    meta: PAYMENT_QUERY_META,
    refetchInterval: ({ state }) =>
      isScreenVisible &&
      state.data?.paymentStatus === 'pending' &&
      PAYMENT_POLL_INTERVAL_MS,
  });
}
