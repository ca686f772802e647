import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { connectivity } = useServices().device;
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
