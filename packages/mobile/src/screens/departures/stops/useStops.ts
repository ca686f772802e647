import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';
import type { Coordinates } from '../../../services/generated';
import { listStops } from '../../../services/stops';

export const STOPS_QUERY_KEY = ['stops'];

/** Queries the stops that match `query`, or without one those near `position`. */
export function useStops(position: Coordinates | null, query?: string) {
  const { api } = useServices();
  const filter = { query, lat: position?.lat, lon: position?.lon };
  return useQuery({
    queryKey: [...STOPS_QUERY_KEY, filter],
    queryFn: ({ signal }) => listStops(api, filter, signal),
    enabled: position !== null || query !== undefined,
    placeholderData: keepPreviousData,
  });
}
