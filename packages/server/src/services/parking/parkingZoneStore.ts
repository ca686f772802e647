import type { BackgroundService, ServiceContext } from '../context.js';

export type ParkingZoneStore = BackgroundService;

export function createParkingZoneStore<Context extends ServiceContext>(
  _context: Context
): ParkingZoneStore {
  return {
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
  };
}
