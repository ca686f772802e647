import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '../helpers/time';
import { getCity } from '../services/city';
import type { City } from '../services/generated';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Returns the stored city. It is null only until the first successful request. */
export function useCity(): City | null {
  const { api, stores } = useServices();

  useQuery({
    queryKey: ['city'],
    queryFn: async () => {
      const city = await getCity(api);
      stores.city.setState({ city });
      return city;
    },
    staleTime: HOUR_MS,
    notifyOnChangeProps: [],
  });

  return useAppStore('city', state => state.city);
}
