import { SECOND_MS } from '../../helpers/time.js';
import type { FeedEntity } from '../../integrations/gtfsRealtime/feedMessage.js';
import {
  MAX_REALTIME_AGE_MS,
  resolveTripUpdates,
} from '../../integrations/gtfsRealtime/resolveTripUpdates.js';
import {
  EMPTY_SNAPSHOT,
  type RealtimeSnapshot,
} from '../../planner/timetable/RealtimeSnapshot.js';
import type { Timetable } from '../../planner/timetable/Timetable.js';
import type { BackgroundService, ServiceContext } from '../context.js';
import { createFeedPoller, type ReceivedFeed } from './createFeedPoller.js';
import type { TimetableStore } from './timetableStore.js';

export interface RealtimeStore extends BackgroundService {
  /**
   * Returns the predictions for the current timetable: the same object until
   * the next poll or import, and EMPTY_SNAPSHOT while the feed is stale or down.
   */
  getSnapshot(): RealtimeSnapshot;
  getAlertEntities(): FeedEntity[];
  /** Polls both feeds now instead of at the next interval. */
  refreshFeeds(): Promise<void>;
}

interface ResolvedFeed {
  received: ReceivedFeed;
  timetable: Timetable;
  snapshot: RealtimeSnapshot;
}

function isFresh({ feed, receivedAtMs }: ReceivedFeed, now: Date): boolean {
  const createdAtMs = (feed.header.timestamp ?? Infinity) * SECOND_MS;
  const ageMs = now.getTime() - Math.min(createdAtMs, receivedAtMs);
  return ageMs <= MAX_REALTIME_AGE_MS;
}

export function createRealtimeStore(
  context: ServiceContext & { timetableStore: TimetableStore }
): RealtimeStore {
  const { config, clock, timetableStore } = context;
  const tripUpdatePoller = createFeedPoller(
    context,
    'GTFS-Realtime trip updates',
    config.GTFS_REALTIME_TRIP_UPDATES_URL
  );
  const alertPoller = createFeedPoller(
    context,
    'GTFS-Realtime alerts',
    config.GTFS_REALTIME_ALERTS_URL
  );
  const pollers = [tripUpdatePoller, alertPoller];
  let resolved: ResolvedFeed | undefined;

  function getSnapshot() {
    const received = tripUpdatePoller.getReceivedFeed();
    const timetable = timetableStore.getValue()?.timetable;
    if (!timetable || !received || !isFresh(received, clock.getCurrentTime())) {
      return EMPTY_SNAPSHOT;
    }
    if (resolved?.received !== received || resolved.timetable !== timetable) {
      const { feed, receivedAtMs } = received;
      const snapshot = resolveTripUpdates(timetable, feed, receivedAtMs);
      resolved = { received, timetable, snapshot };
    }
    return resolved.snapshot;
  }

  return {
    getSnapshot,
    getAlertEntities: () => alertPoller.getReceivedFeed()?.feed.entity ?? [],
    async refreshFeeds() {
      await Promise.allSettled(pollers.map(poller => poller.refreshFeed()));
    },
    async startService() {
      await Promise.all(pollers.map(poller => poller.startService()));
    },
    async stopService() {
      await Promise.all(pollers.map(poller => poller.stopService()));
    },
  };
}
