import {
  decodeRealtimeFeed,
  type TripUpdateMessage,
} from '../../src/integrations/gtfsRealtime/feedMessage.js';
import { resolveTripUpdates } from '../../src/integrations/gtfsRealtime/resolveTripUpdates.js';
import { findDepartures } from '../../src/planner/departures/findDepartures.js';
import { createStopDirectory } from '../../src/planner/departures/stopDirectory.js';
import { EMPTY_SNAPSHOT } from '../../src/planner/timetable/RealtimeSnapshot.js';
import type { Timetable } from '../../src/planner/timetable/Timetable.js';
import { encodeRealtimeFeed } from '../support/encodeRealtimeFeed.js';

/** Returns a stop's next 10 departures after the ISO 8601 instant `time`. */
export function queryDepartures(
  timetable: Timetable,
  stopId: string,
  time: string,
  snapshot = EMPTY_SNAPSHOT
) {
  const stopDirectory = createStopDirectory(timetable);
  const stop = stopDirectory.entriesByStopId.get(stopId);
  if (!stop) throw new Error(`stopId ${stopId} is not in the timetable`);
  const fromMs = Date.parse(time);
  return findDepartures({
    timetable,
    stopDirectory,
    snapshot,
    stop,
    fromMs,
    limit: 10,
  });
}

/** Passes `tripUpdates` through protobuf, and resolves them at `time`. */
export function createSnapshot(
  timetable: Timetable,
  time: string,
  tripUpdates: TripUpdateMessage[]
) {
  const entities = tripUpdates.map((tripUpdate, index) => ({
    id: String(index),
    tripUpdate,
  }));
  const feed = decodeRealtimeFeed(encodeRealtimeFeed(entities, new Date(time)));
  return resolveTripUpdates(timetable, feed, Date.parse(time));
}
