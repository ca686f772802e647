// Applies a trip's updates to its stop times. A delay holds for the following
// stops until another update replaces it.
import { StopTimeStatus } from '../../planner/timetable/RealtimeSnapshot.js';
import type { TripStopTime } from '../../planner/timetable/trips.js';
import type {
  StopTimeEvent,
  StopTimeUpdate,
  TripUpdateMessage,
} from './feedMessage.js';

export const StopRelationship = { Skipped: 1, NoData: 2 } as const;

/** A larger deviation is a producer's mistake, such as a time in milliseconds. */
const MAX_DELAY_SECONDS = 12 * 3600;

interface Prediction {
  arrivalSeconds: number;
  departureSeconds: number;
  status: number;
}

/** An update whose sequence and stop disagree was made for another timetable. */
function matchesStopTime(
  { stopSequence, stopId }: StopTimeUpdate,
  stopTime: TripStopTime
) {
  if (stopSequence === undefined) return stopId === stopTime.stopId;
  return (
    stopSequence === stopTime.sequence &&
    (!stopId || stopId === stopTime.stopId)
  );
}

/** Returns the updates by position. They come in calling order, which resolves loops. */
function alignUpdates(stopTimes: TripStopTime[], updates: StopTimeUpdate[]) {
  const updatesByPosition = new Map<number, StopTimeUpdate>();
  let lastPosition = -1;
  for (const update of updates) {
    const position = stopTimes.findIndex(
      (stopTime, index) =>
        index > lastPosition && matchesStopTime(update, stopTime)
    );
    if (position === -1) continue;
    updatesByPosition.set(position, update);
    lastPosition = position;
  }
  return updatesByPosition;
}

/** An absolute time takes precedence over a delay. */
function readDelay(event: StopTimeEvent = {}, scheduledEpochSeconds = 0) {
  const delay = event.time ? event.time - scheduledEpochSeconds : event.delay;
  return Math.abs(delay ?? 0) > MAX_DELAY_SECONDS ? undefined : delay;
}

/**
 * Keeps times from decreasing along the trip: a stop without a prediction is
 * not reached before the previous one, and no stop is left after the next
 * one's predicted arrival.
 */
function enforceTimeOrder(predictions: Prediction[]) {
  let earliest = -Infinity;
  for (const item of predictions) {
    if (item.status !== StopTimeStatus.Live) {
      item.arrivalSeconds = Math.max(item.arrivalSeconds, earliest);
      item.departureSeconds = Math.max(item.departureSeconds, earliest);
    }
    earliest = item.departureSeconds;
  }
  let latest = Infinity;
  for (const item of predictions.toReversed()) {
    item.departureSeconds = Math.min(item.departureSeconds, latest);
    item.arrivalSeconds = Math.min(item.arrivalSeconds, item.departureSeconds);
    latest = item.arrivalSeconds;
  }
}

function getStatus(update: StopTimeUpdate, delay: number | undefined) {
  if (update.scheduleRelationship === StopRelationship.Skipped) {
    return StopTimeStatus.Skipped;
  }
  return delay === undefined ? StopTimeStatus.Scheduled : StopTimeStatus.Live;
}

export function predictStopTimes(
  stopTimes: TripStopTime[],
  message: Pick<TripUpdateMessage, 'stopTimeUpdate' | 'delay'>,
  dayStartEpochSeconds: number
): Prediction[] {
  const updates = alignUpdates(stopTimes, message.stopTimeUpdate ?? []);
  let delay = readDelay({ delay: message.delay });

  const predictions = stopTimes.map((stopTime, position) => {
    const { arrivalSeconds, departureSeconds } = stopTime;
    const update = updates.get(position) ?? {};
    if (update.scheduleRelationship === StopRelationship.NoData) {
      delay = undefined;
      return { ...stopTime, status: StopTimeStatus.Scheduled };
    }
    const arrivalDelay =
      readDelay(update.arrival, dayStartEpochSeconds + arrivalSeconds) ?? delay;
    delay =
      readDelay(update.departure, dayStartEpochSeconds + departureSeconds) ??
      arrivalDelay;
    return {
      arrivalSeconds: arrivalSeconds + (arrivalDelay ?? delay ?? 0),
      departureSeconds: departureSeconds + (delay ?? 0),
      status: getStatus(update, delay),
    };
  });
  enforceTimeOrder(predictions);
  return predictions;
}
