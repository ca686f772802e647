import type { BackgroundService, ServiceContext } from '../context.js';

export type RealtimeStore = BackgroundService;

export function createRealtimeStore<Context extends ServiceContext>(
  _context: Context
): RealtimeStore {
  return {
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
  };
}
