import {
  EMPTY_SNAPSHOT,
  type RealtimeSnapshot,
} from '../../planner/timetable/RealtimeSnapshot.js';
import type { BackgroundService, ServiceContext } from '../context.js';

export interface RealtimeStore extends BackgroundService {
  getSnapshot(): RealtimeSnapshot;
}

export function createRealtimeStore<Context extends ServiceContext>(
  _context: Context
): RealtimeStore {
  return {
    getSnapshot: () => EMPTY_SNAPSHOT,
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
  };
}
