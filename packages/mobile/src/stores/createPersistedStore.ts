import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/KeyValueStorage';

interface PersistedStoreOptions<State> {
  key: string;
  /** The format version. Increase it when the shape of `State` changes. */
  version: number;
  initialState: State;
  /** Converts state stored under an earlier version. By default it is discarded. */
  migrateState?: (storedState: unknown, storedVersion: number) => State;
}

/** Creates a store of JSON data that is restored synchronously from `storage`. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  { key, version, initialState, migrateState }: PersistedStoreOptions<State>
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      storage: createJSONStorage(() => storage),
      migrate: (storedState, storedVersion) =>
        migrateState && storedVersion < version
          ? migrateState(storedState, storedVersion)
          : initialState,
    })
  );
}
