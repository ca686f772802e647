// Invents the same plausible delays for a run of a trip on every call.
import { SECOND_MS } from '../../src/helpers/time.js';
import type { FeedEntity } from '../../src/integrations/gtfsRealtime/feedMessage.js';
import type { TripRun } from '../../src/integrations/gtfsRealtime/matchTripRun.js';
import { TripRelationship } from '../../src/integrations/gtfsRealtime/resolveTripUpdates.js';
import { getTripRunKey } from '../../src/planner/timetable/RealtimeSnapshot.js';
import {
  formatServiceDay,
  getServiceDay,
  getServiceDayStartMs,
} from '../../src/planner/timetable/serviceDays.js';
import type { Timetable } from '../../src/planner/timetable/Timetable.js';
import {
  getTripSpan,
  isTripActive,
  listTripStopTimes,
} from '../../src/planner/timetable/trips.js';
import { createSeededRandom } from '../../test/support/seededRandom.js';
import { formatGtfsTime } from '../formatGtfsTime.js';

/** A vehicle reports this long before its trip starts and after it should end. */
const TRACKING_MARGIN_SECONDS = 10 * 60;
const TRACKED_SHARE = 0.8;
const CANCELLED_SHARE = 0.02;
const TYPICAL_DELAYS_SECONDS = [-20, 0, 0, 0, 15, 25, 70, 120, 130, 240];

export type TripCondition = { delaySeconds: number } | 'cancelled';

function drawCondition(runKey: number): TripCondition | undefined {
  const drawNumber = createSeededRandom(runKey);
  const share = drawNumber();
  if (share < CANCELLED_SHARE) return 'cancelled';
  if (share > TRACKED_SHARE) return undefined;
  const index = Math.floor(drawNumber() * TYPICAL_DELAYS_SECONDS.length);
  return { delaySeconds: TYPICAL_DELAYS_SECONDS[index] ?? 0 };
}

function isUnderWay(timetable: Timetable, run: TripRun, now: Date): boolean {
  const dayStartMs = getServiceDayStartMs(timetable.timeZone, run.serviceDay);
  const seconds = (now.getTime() - dayStartMs) / SECOND_MS;
  const { startSeconds, endSeconds } = getTripSpan(timetable, run.tripIndex);
  return (
    seconds >= startSeconds - TRACKING_MARGIN_SECONDS &&
    seconds <= endSeconds + TRACKING_MARGIN_SECONDS
  );
}

function createTripUpdate(
  timetable: Timetable,
  { tripIndex, serviceDay }: TripRun,
  condition: TripCondition
) {
  const trip = {
    tripId: timetable.trips.ids[tripIndex],
    startDate: formatServiceDay(serviceDay).replaceAll('-', ''),
    startTime: formatGtfsTime(getTripSpan(timetable, tripIndex).startSeconds),
  };
  if (condition === 'cancelled') {
    return {
      trip: { ...trip, scheduleRelationship: TripRelationship.Cancelled },
    };
  }
  const [firstStopTime] = listTripStopTimes(timetable, tripIndex);
  const update = {
    stopSequence: firstStopTime?.sequence,
    departure: { delay: condition.delaySeconds },
  };
  return { trip, stopTimeUpdate: [update] };
}

function listRuns(timetable: Timetable, now: Date): TripRun[] {
  const today = getServiceDay(timetable.timeZone, now.getTime());
  return [today - 1, today, today + 1].flatMap(serviceDay =>
    [...timetable.trips.ids.keys()]
      .filter(tripIndex => isTripActive(timetable, tripIndex, serviceDay))
      .map(tripIndex => ({ tripIndex, serviceDay }))
  );
}

/** `overrides` is keyed by `getTripRunKey`, and replaces the invented condition. */
export function simulateTripUpdates(
  timetable: Timetable,
  now: Date,
  overrides: ReadonlyMap<number, TripCondition> = new Map()
): FeedEntity[] {
  return listRuns(timetable, now).flatMap(run => {
    const runKey = getTripRunKey(run.tripIndex, run.serviceDay);
    const condition =
      overrides.get(runKey) ??
      (isUnderWay(timetable, run, now) ? drawCondition(runKey) : undefined);
    if (!condition) return [];
    return {
      id: String(runKey),
      tripUpdate: createTripUpdate(timetable, run, condition),
    };
  });
}
