import type { BackgroundService, ServiceContext } from '../context.js';

export type BikeStationStore = BackgroundService;

export function createBikeStationStore<Context extends ServiceContext>(
  _context: Context
): BikeStationStore {
  return {
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
  };
}
