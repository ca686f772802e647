import type { KeyValueStorage } from '../device/KeyValueStorage';
import { createPersistedStore } from './createPersistedStore';

export function createParkingStore(storage: KeyValueStorage) {
  return createPersistedStore(storage, {
    key: 'parking',
    version: 1,
    initialState: {},
  });
}
