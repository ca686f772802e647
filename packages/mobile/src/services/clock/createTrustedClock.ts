// The server's time as the phone best knows it. It never runs backwards, except
// when a server response corrects it.
import type { DeviceClock } from '../../device/DeviceClock';
import type { KeyValueStorage } from '../../device/KeyValueStorage';
import { SECOND_MS } from '../../helpers/time';
import { createPersistedStore } from '../../stores/createPersistedStore';
import { createTicker } from './createTicker';

/** A server time that lags by less than this is explained by network latency. */
const LATENCY_TOLERANCE_MS = 2 * SECOND_MS;

export function createTrustedClock(
  deviceClock: DeviceClock,
  storage: KeyValueStorage
) {
  const store = createPersistedStore(storage, {
    key: 'clock',
    version: 1,
    initialState: { offsetMs: 0, checkpointMs: 0 },
  });
  let checkpointMonotonicMs = deviceClock.getMonotonicTimeMs();

  function saveCheckpoint(nowMs: number, wallTimeMs: number) {
    checkpointMonotonicMs = deviceClock.getMonotonicTimeMs();
    store.setState({ offsetMs: nowMs - wallTimeMs, checkpointMs: nowMs });
  }

  function getNowMs(): number {
    const { offsetMs, checkpointMs } = store.getState();
    const wallTimeMs = deviceClock.getWallTimeMs();
    const elapsedMs = deviceClock.getMonotonicTimeMs() - checkpointMonotonicMs;
    // The second estimate is the later one after the phone's clock was set back.
    const nowMs = Math.max(
      wallTimeMs + offsetMs,
      checkpointMs + Math.floor(elapsedMs)
    );
    if (nowMs - checkpointMs >= SECOND_MS / 2)
      saveCheckpoint(nowMs, wallTimeMs);
    return nowMs;
  }

  const ticker = createTicker(getNowMs);

  function setServerTime(serverTimeMs: number) {
    const correctionMs = serverTimeMs - getNowMs();
    if (correctionMs <= 0 && correctionMs > -LATENCY_TOLERANCE_MS) return;
    saveCheckpoint(serverTimeMs, deviceClock.getWallTimeMs());
    ticker.emitTick();
  }

  return { ...ticker, getNowMs, setServerTime };
}

export type TrustedClock = ReturnType<typeof createTrustedClock>;
