import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../helpers/time';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServices } from '../../../hooks/useServices';
import type { Coordinates } from '../../../services/generated';
import { searchPlaces } from '../../../services/geocoding';

/** `position` only orders the results, so a change of it starts no new search. */
export function usePlaceSearch(text: string, position: Coordinates | null) {
  const { api } = useServices();
  const query = useDebouncedValue(text);

  return useQuery({
    queryKey: ['places', query],
    queryFn: ({ signal }) =>
      searchPlaces(
        api,
        { query, lat: position?.lat, lon: position?.lon },
        signal
      ),
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
  });
}
