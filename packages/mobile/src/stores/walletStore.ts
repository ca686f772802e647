import type { KeyValueStorage } from '../device/KeyValueStorage';
import { createPersistedStore } from './createPersistedStore';

export function createWalletStore(storage: KeyValueStorage) {
  return createPersistedStore(storage, {
    key: 'wallet',
    version: 1,
    initialState: {},
  });
}
