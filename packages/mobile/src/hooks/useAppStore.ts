import { useStore, type ExtractState } from 'zustand';
import type { Stores } from '../stores/createStores';
import { useServices } from './useServices';

/** `selectValue` must return a primitive or a stored reference, not a new object. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selectValue: (state: ExtractState<Stores[Name]>) => Value
): Value {
  return useStore(useServices().stores[name], selectValue);
}
