import Geolocation from '@react-native-community/geolocation';
import type {
  LocationFailure,
  LocationService,
  Position,
} from '../LocationService';
import type { Unsubscribe } from '../types';
import {
  hasLocationPermission,
  requestLocationPermission,
} from './locationPermission';

const FIRST_FIX_TIMEOUT_MS = 15_000;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 5,
  interval: 3000,
  maximumAge: 10_000,
};

type Listener = (result: Position | LocationFailure) => void;

function startNativeWatch(onResult: Listener): Unsubscribe {
  // The library applies its `timeout` option to single requests only.
  const timer = setTimeout(() => onResult('no_fix'), FIRST_FIX_TIMEOUT_MS);
  let hasFix = false;
  const watchId = Geolocation.watchPosition(
    ({ coords }) => {
      clearTimeout(timer);
      hasFix = true;
      onResult({
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyMetres: coords.accuracy,
      });
    },
    error => {
      clearTimeout(timer);
      if (error.code === error.PERMISSION_DENIED) return onResult('denied');
      // A brief loss of signal is an error too, and no fix follows it until the
      // phone has moved by `distanceFilter`.
      if (!hasFix) onResult('no_fix');
    },
    WATCH_OPTIONS
  );
  return () => {
    clearTimeout(timer);
    Geolocation.clearWatch(watchId);
  };
}

/** Subscribers share one native watch, as the library reuses the ids of concurrent ones. */
export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Falls back to Android's own provider on a phone without Play services.
    locationProvider: 'playServices',
  });

  const listeners = new Set<Listener>();
  let lastResult: Position | LocationFailure | undefined;
  let stopNativeWatch: Unsubscribe | undefined;

  function addListener(listener: Listener): Unsubscribe {
    listeners.add(listener);
    if (lastResult) listener(lastResult);
    stopNativeWatch ??= startNativeWatch(result => {
      lastResult = result;
      listeners.forEach(notifyListener => notifyListener(result));
    });
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      stopNativeWatch?.();
      stopNativeWatch = undefined;
      lastResult = undefined;
    };
  }

  return {
    hasPermission: hasLocationPermission,
    requestPermission: requestLocationPermission,
    watchPosition: (onPosition, onFailure) =>
      addListener(result =>
        typeof result === 'string' ? onFailure(result) : onPosition(result)
      ),
  };
}
