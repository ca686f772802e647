import type { KeyValueStorage } from '../device/KeyValueStorage';
import { createPersistedStore } from './createPersistedStore';

export function createBikesStore(storage: KeyValueStorage) {
  return createPersistedStore(storage, {
    key: 'bikes',
    version: 1,
    initialState: {},
  });
}
