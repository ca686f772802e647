import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';
import type { BikeRide } from '../../../services/generated';
import { BIKE_STATIONS_QUERY_KEY } from '../stations/useBikeStations';
import { trackRide } from './rideRules';
import { BIKE_RIDES_QUERY_KEY } from './useCurrentRides';

/** Stores the ride that `sendRequest` returns. A lost response is made up for by a refetch. */
export function useRideMutation<Input>(
  sendRequest: (input: Input) => Promise<BikeRide>
) {
  const { queryClient, stores } = useServices();
  return useMutation({
    mutationFn: sendRequest,
    async onSuccess(ride) {
      // A poll that started earlier would bring back the previous status.
      await queryClient.cancelQueries({ queryKey: BIKE_RIDES_QUERY_KEY });
      stores.bikes.setState(state => trackRide(state, ride));
    },
    onSettled() {
      for (const queryKey of [BIKE_RIDES_QUERY_KEY, BIKE_STATIONS_QUERY_KEY]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
