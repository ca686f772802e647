import type { PermissionStatus, Unsubscribe } from './types';

export interface Position {
  lat: number;
  lon: number;
  accuracyMetres: number;
}

/** `no_fix` covers a timeout and location services that are switched off. */
export type LocationFailure = 'denied' | 'no_fix';

export interface LocationService {
  /** Shows the system dialog if it can; resolves at once when already decided. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Never shows a dialog. */
  hasPermission: () => Promise<boolean>;
  /** Reports the first fix as soon as there is one, then each movement. */
  watchPosition: (
    onPosition: (position: Position) => void,
    onFailure: (failure: LocationFailure) => void
  ) => Unsubscribe;
}
