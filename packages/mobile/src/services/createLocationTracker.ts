// Shares one permission request and one position watch among all screens.
import { createStore } from 'zustand/vanilla';
import type {
  LocationFailure,
  LocationService,
  Position,
} from '../device/LocationService';
import type { Unsubscribe } from '../device/types';

export type LocationState =
  | { status: 'available'; position: Position }
  | { status: 'locating' | LocationFailure; position: null };

export function createLocationTracker(location: LocationService) {
  const store = createStore<LocationState>(() => ({
    status: 'locating',
    position: null,
  }));
  let consumerCount = 0;
  let permissionRequest: Promise<unknown> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function reportPosition(position: Position) {
    store.setState({ status: 'available', position });
  }

  function reportFailure(failure: LocationFailure) {
    store.setState({ status: failure, position: null });
  }

  /** Asks once per launch; later calls notice a change in the system settings. */
  async function checkPermission(): Promise<boolean> {
    permissionRequest ??= location.requestPermission().catch(() => undefined);
    await permissionRequest;
    return location.hasPermission().catch(() => false);
  }

  function stopWatch() {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  async function startWatch() {
    const hasPermission = await checkPermission();
    stopWatch();
    if (!hasPermission) return reportFailure('denied');
    if (consumerCount === 0) return;
    if (!store.getState().position) store.setState(store.getInitialState());
    unsubscribe = location.watchPosition(reportPosition, reportFailure);
  }

  function startTracking(): Unsubscribe {
    consumerCount += 1;
    if (consumerCount === 1) void startWatch();
    return () => {
      consumerCount -= 1;
      if (consumerCount === 0) stopWatch();
    };
  }

  return { store, startTracking, restartWatch: () => void startWatch() };
}
