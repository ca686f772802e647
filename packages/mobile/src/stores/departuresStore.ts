import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { Favourite } from '../services/favouriteStops';
import { createPersistedStore } from './createPersistedStore';

interface DeparturesState {
  /** Chosen as a guest, and kept until they are merged into an account. */
  guestFavourites: Favourite[];
}

export function createDeparturesStore(storage: KeyValueStorage) {
  return createPersistedStore<DeparturesState>(storage, {
    key: 'departures',
    version: 1,
    initialState: { guestFavourites: [] },
  });
}
