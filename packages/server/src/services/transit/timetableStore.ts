import type { BackgroundService, ServiceContext } from '../context.js';

export type TimetableStore = BackgroundService;

export function createTimetableStore<Context extends ServiceContext>(
  _context: Context
): TimetableStore {
  return {
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
  };
}
