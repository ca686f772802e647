import { SECOND_MS } from '../../helpers/time.js';
import {
  fetchRealtimeFeed,
  type RealtimeFeed,
} from '../../integrations/gtfsRealtime/feedMessage.js';
import type { ServiceContext } from '../context.js';
import { createPoller } from '../createPoller.js';

export interface ReceivedFeed {
  feed: RealtimeFeed;
  receivedAtMs: number;
}

/** Holds the last answer of one GTFS-Realtime feed, or nothing after a failed poll. */
export function createFeedPoller(
  { config, clock, logger }: ServiceContext,
  name: string,
  url: string | undefined
) {
  let received: ReceivedFeed | undefined;

  async function refreshFeed(signal?: AbortSignal) {
    if (!url) return;
    try {
      const feed = await fetchRealtimeFeed(url, signal);
      received = { feed, receivedAtMs: clock.getCurrentTime().getTime() };
    } catch (error) {
      received = undefined;
      throw error;
    }
  }

  const poller = createPoller({
    name,
    logger,
    runPoll: refreshFeed,
    getIntervalMs: () => config.GTFS_REALTIME_POLL_SECONDS * SECOND_MS,
  });
  return { ...poller, refreshFeed, getReceivedFeed: () => received };
}
