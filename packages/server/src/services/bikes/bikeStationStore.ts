// The stations of the GBFS feed. A failed poll keeps the last good data.
import { MINUTE_MS, SECOND_MS } from '../../helpers/time.js';
import type { BikeStation } from '../../integrations/bikes/BikeStation.js';
import { createGbfsReader } from '../../integrations/bikes/gbfsReader.js';
import type { BackgroundService, ServiceContext } from '../context.js';
import { createPoller } from '../createPoller.js';
import { getBikeTariff, type BikeTariff } from './rideCost.js';

const MIN_POLL_INTERVAL_MS = 5 * SECOND_MS;
/** Below the five minutes after which the app marks a station as outdated. */
const MAX_POLL_INTERVAL_MS = 4 * MINUTE_MS;
const MAX_RETRY_INTERVAL_MS = 30 * SECOND_MS;

export interface BikeStationStore extends BackgroundService {
  /** The same array until a poll succeeds; empty before the first one. */
  getStations(): readonly BikeStation[];
  findStation(stationId: string): BikeStation | undefined;
  /** False while a feed is configured and no poll has succeeded. */
  isLoaded(): boolean;
  getTariff(): BikeTariff;
  /** Reads the feed now instead of at the next poll. */
  refreshStations(signal: AbortSignal): Promise<void>;
}

/** Follows the feed's ttl, and backs off exponentially while polls fail. */
export function calculatePollInterval(
  ttlMs: number,
  failureCount: number
): number {
  if (failureCount > 0) {
    return Math.min(2 ** (failureCount - 1) * SECOND_MS, MAX_RETRY_INTERVAL_MS);
  }
  return Math.min(Math.max(ttlMs, MIN_POLL_INTERVAL_MS), MAX_POLL_INTERVAL_MS);
}

export function createBikeStationStore({
  config,
  clock,
  logger,
}: ServiceContext): BikeStationStore {
  const reader = config.BIKE_GBFS_URL
    ? createGbfsReader(config.BIKE_GBFS_URL, clock)
    : undefined;
  let stations: BikeStation[] = [];
  let isLoaded = !reader;
  let ttlMs = Infinity;
  let failureCount = 0;

  async function refreshStations(signal: AbortSignal) {
    if (!reader) return;
    try {
      ({ stations, ttlMs } = await reader.readSnapshot(signal));
      isLoaded = true;
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      throw error;
    }
  }

  return {
    ...createPoller({
      name: 'the GBFS feed',
      logger,
      runPoll: refreshStations,
      getIntervalMs: () => calculatePollInterval(ttlMs, failureCount),
    }),
    getStations: () => stations,
    findStation: stationId =>
      stations.find(station => station.stationId === stationId),
    isLoaded: () => isLoaded,
    getTariff: () => getBikeTariff(config),
    refreshStations,
  };
}
