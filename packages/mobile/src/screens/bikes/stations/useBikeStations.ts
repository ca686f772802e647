import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../../helpers/time';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useServices } from '../../../hooks/useServices';
import { listBikeStations } from '../../../services/bikes';

export const BIKE_STATIONS_QUERY_KEY = ['bikeStations'];

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const STALE_TIME_MS = 5 * SECOND_MS;

/** Queries the stations and the tariff while the screen is visible. */
export function useBikeStations() {
  const { api } = useServices();
  return useQuery({
    queryKey: BIKE_STATIONS_QUERY_KEY,
    queryFn: () => listBikeStations(api),
    enabled: useIsScreenVisible(),
    staleTime: STALE_TIME_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export type BikeStationsQuery = ReturnType<typeof useBikeStations>;
