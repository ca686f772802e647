// One timer for every countdown, so that they all change in the same frame.
import type { Unsubscribe } from '../../device/types';
import { SECOND_MS } from '../../helpers/time';

export function createTicker(getNowMs: () => number) {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let tickTimeMs = getNowMs();

  function emitTick() {
    clearTimeout(timer);
    tickTimeMs = getNowMs();
    if (listeners.size === 0) return;
    timer = setTimeout(emitTick, SECOND_MS - (tickTimeMs % SECOND_MS));
    listeners.forEach(listener => listener());
  }

  /** Returns a time that is under a second old and stable between ticks. */
  function getTickTimeMs(): number {
    const nowMs = getNowMs();
    if (nowMs - tickTimeMs >= SECOND_MS) tickTimeMs = nowMs;
    return tickTimeMs;
  }

  function subscribeToTicks(listener: () => void): Unsubscribe {
    listeners.add(listener);
    if (listeners.size === 1) emitTick();
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearTimeout(timer);
    };
  }

  return { emitTick, getTickTimeMs, subscribeToTicks };
}
