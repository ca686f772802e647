import { useQuery } from '@tanstack/react-query';
import { listVehicles } from '../services/vehicles';
import { useIsSignedIn } from './useIsSignedIn';
import { useServices } from './useServices';

export const VEHICLES_QUERY_KEY = ['vehicles'];

/** Queries the rider's vehicles, oldest first. */
export function useVehicles() {
  const { api } = useServices();
  return useQuery({
    queryKey: VEHICLES_QUERY_KEY,
    queryFn: () => listVehicles(api),
    enabled: useIsSignedIn(),
  });
}
