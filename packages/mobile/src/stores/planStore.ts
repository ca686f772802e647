import type { KeyValueStorage } from '../device/KeyValueStorage';
import { createPersistedStore } from './createPersistedStore';

export function createPlanStore(storage: KeyValueStorage) {
  return createPersistedStore(storage, {
    key: 'plan',
    version: 1,
    initialState: {},
  });
}
