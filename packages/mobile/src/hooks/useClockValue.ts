import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/**
 * Evaluates `selectValue` with the trusted time every second, and re-renders
 * the caller only when the result changes.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribeToTicks, () =>
    selectValue(clock.getTickTimeMs())
  );
}
