import type { KeyValueStorage } from '../device/KeyValueStorage';
import { createPersistedStore } from './createPersistedStore';

export function createDeparturesStore(storage: KeyValueStorage) {
  return createPersistedStore(storage, {
    key: 'departures',
    version: 1,
    initialState: {},
  });
}
