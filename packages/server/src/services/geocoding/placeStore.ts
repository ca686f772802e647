import type { BackgroundService, ServiceContext } from '../context.js';

export type PlaceStore = BackgroundService;

export function createPlaceStore<Context extends ServiceContext>(
  _context: Context
): PlaceStore {
  return {
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
  };
}
