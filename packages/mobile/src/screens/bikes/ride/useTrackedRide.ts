import { useAppStore } from '../../../hooks/useAppStore';

/** Returns the open ride, or a result that the rider has yet to see. It works offline. */
export function useTrackedRide() {
  return useAppStore('bikes', state =>
    state.isAcknowledged ? null : state.ride
  );
}
