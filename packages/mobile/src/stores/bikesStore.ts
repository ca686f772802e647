import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { BikeRide } from '../services/generated';
import { createPersistedStore } from './createPersistedStore';

export interface BikesState {
  /** The ride that this phone follows: open, or over with a result to show. */
  ride: BikeRide | null;
  /** True once the rider has seen how `ride` ended or failed. */
  isAcknowledged: boolean;
}

export function createBikesStore(storage: KeyValueStorage) {
  return createPersistedStore<BikesState>(storage, {
    key: 'bikes',
    version: 1,
    initialState: { ride: null, isAcknowledged: false },
  });
}
