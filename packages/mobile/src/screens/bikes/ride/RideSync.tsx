import { useAppStore } from '../../../hooks/useAppStore';
import { useClockValue } from '../../../hooks/useClockValue';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { getRidePollInterval } from './rideRules';
import { useCurrentRides } from './useCurrentRides';

/** Polls the stored ride, on every screen, for as long as it can change. */
export function RideSync() {
  const ride = useAppStore('bikes', state => state.ride);
  const intervalMs = useClockValue(nowMs => getRidePollInterval(ride, nowMs));
  const isForeground = useIsForeground();
  useCurrentRides(isForeground && intervalMs);
  return null;
}
