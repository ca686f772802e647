import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { City } from '../services/generated';
import { createPersistedStore } from './createPersistedStore';

export function createCityStore(storage: KeyValueStorage) {
  return createPersistedStore<{ city: City | null }>(storage, {
    key: 'city',
    version: 1,
    initialState: { city: null },
  });
}
