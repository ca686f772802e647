import type { KeyValueStorage } from '../device/KeyValueStorage';
import { createPersistedStore } from './createPersistedStore';

export function createTicketsStore(storage: KeyValueStorage) {
  return createPersistedStore(storage, {
    key: 'tickets',
    version: 1,
    initialState: {},
  });
}
