import { SECOND_MS } from '../../helpers/time.js';
import {
  getTripRunKey,
  type RealtimeSnapshot,
  type TripUpdate,
} from '../../planner/timetable/RealtimeSnapshot.js';
import { getServiceDayStartMs } from '../../planner/timetable/serviceDays.js';
import type { Timetable } from '../../planner/timetable/Timetable.js';
import { listTripStopTimes } from '../../planner/timetable/trips.js';
import type { RealtimeFeed, TripUpdateMessage } from './feedMessage.js';
import { createTripRunMatcher, type TripRun } from './matchTripRun.js';
import { predictStopTimes, StopRelationship } from './predictStopTimes.js';

export const MAX_REALTIME_AGE_MS = 90_000;

/** The relationships that refer to a trip of the timetable. */
export const TripRelationship = {
  Scheduled: 0,
  Unscheduled: 2,
  Cancelled: 3,
  Deleted: 7,
} as const;

function refersToTimetable({ trip }: TripUpdateMessage): boolean {
  return Object.values<number>(TripRelationship).includes(
    trip.scheduleRelationship ?? TripRelationship.Scheduled
  );
}

/** A vehicle's predictions expire when it stops reporting; its skipped stops do not. */
function dropStalePredictions(message: TripUpdateMessage, nowMs: number) {
  const { trip, timestamp, stopTimeUpdate } = message;
  const isStale =
    timestamp && nowMs - timestamp * SECOND_MS > MAX_REALTIME_AGE_MS;
  if (!isStale) return message;
  return {
    trip,
    stopTimeUpdate: stopTimeUpdate
      ?.filter(
        update => update.scheduleRelationship === StopRelationship.Skipped
      )
      .map(update => ({ ...update, arrival: undefined, departure: undefined })),
  };
}

function createTripUpdate(
  timetable: Timetable,
  run: TripRun,
  message: TripUpdateMessage
): TripUpdate {
  const relationship = message.trip.scheduleRelationship;
  const isDeleted = relationship === TripRelationship.Deleted;
  const isCancelled = isDeleted || relationship === TripRelationship.Cancelled;
  const predictions = predictStopTimes(
    listTripStopTimes(timetable, run.tripIndex),
    isCancelled ? {} : message,
    getServiceDayStartMs(timetable.timeZone, run.serviceDay) / SECOND_MS
  );
  return {
    ...run,
    isCancelled,
    isDeleted,
    arrivalSeconds: Int32Array.from(predictions, item => item.arrivalSeconds),
    departureSeconds: Int32Array.from(
      predictions,
      item => item.departureSeconds
    ),
    statuses: Uint8Array.from(predictions, item => item.status),
  };
}

/** Resolves a TripUpdates feed against `timetable`, ignoring the trips that it lacks. */
export function resolveTripUpdates(
  timetable: Timetable,
  feed: RealtimeFeed,
  nowMs: number
): RealtimeSnapshot {
  const matchTripRun = createTripRunMatcher(timetable, nowMs);
  const tripUpdates = new Map<number, TripUpdate>();
  for (const { tripUpdate: message } of feed.entity ?? []) {
    if (!message || !refersToTimetable(message)) continue;
    const run = matchTripRun(message.trip);
    if (!run) continue;
    tripUpdates.set(
      getTripRunKey(run.tripIndex, run.serviceDay),
      createTripUpdate(timetable, run, dropStalePredictions(message, nowMs))
    );
  }
  return { tripUpdates };
}
