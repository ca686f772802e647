import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { LocationState } from '../services/createLocationTracker';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

/** Asks for permission on first use, and tracks only while the screen is visible. */
export function useLocation(): LocationState {
  const { locationTracker } = useServices();
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (isScreenVisible) return locationTracker.startTracking();
  }, [isScreenVisible, locationTracker]);

  return useStore(locationTracker.store);
}
