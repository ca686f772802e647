import type { BackgroundService, ServiceContext } from '../context.js';

export type JourneyPlanner = BackgroundService;

export function createJourneyPlanner<Context extends ServiceContext>(
  _context: Context
): JourneyPlanner {
  return {
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
  };
}
