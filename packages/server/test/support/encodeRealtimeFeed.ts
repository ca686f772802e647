import bindings from 'gtfs-realtime-bindings';
import { SECOND_MS } from '../../src/helpers/time.js';
import type { FeedEntity } from '../../src/integrations/gtfsRealtime/feedMessage.js';

/** Returns a GTFS-Realtime message in protobuf. */
export function encodeRealtimeFeed(
  entities: FeedEntity[],
  createdAt: Date
): Buffer {
  const header = {
    gtfsRealtimeVersion: '2.0',
    timestamp: Math.floor(createdAt.getTime() / SECOND_MS),
  };
  return Buffer.from(
    bindings.transit_realtime.FeedMessage.encode({
      header,
      entity: entities,
    }).finish()
  );
}
