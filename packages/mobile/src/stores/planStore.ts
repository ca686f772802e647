import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { Place } from '../services/generated';
import { createPersistedStore } from './createPersistedStore';

interface PlanState {
  home: Place | null;
  work: Place | null;
  /** Newest first. */
  recentPlaces: Place[];
}

export function createPlanStore(storage: KeyValueStorage) {
  return createPersistedStore<PlanState>(storage, {
    key: 'plan',
    version: 1,
    initialState: { home: null, work: null, recentPlaces: [] },
  });
}
