import { useQuery } from '@tanstack/react-query';
import { PAYMENT_QUERY_META } from '../../../hooks/paymentQueries';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import { getCurrentBikeRides } from '../../../services/bikes';
import { trackRide } from './rideRules';

export const BIKE_RIDES_QUERY_KEY = ['bikeRides'];

/** Queries the latest and the unpaid ride, and keeps the stored ride current. */
export function useCurrentRides(refetchInterval: number | false = false) {
  const { api, stores } = useServices();
  return useQuery({
    queryKey: [...BIKE_RIDES_QUERY_KEY, 'current'],
    queryFn: async ({ signal }) => {
      const rides = await getCurrentBikeRides(api, signal);
      stores.bikes.setState(state => trackRide(state, rides.latestRide));
      return rides;
    },
    enabled: useIsSignedIn(),
    meta: PAYMENT_QUERY_META,
    refetchInterval,
  });
}
