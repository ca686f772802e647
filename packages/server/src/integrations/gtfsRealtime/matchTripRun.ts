// Finds the trip and the service day that a trip descriptor means.
import { SECOND_MS } from '../../helpers/time.js';
import { getOrCompute } from '../../planner/getOrCompute.js';
import {
  formatServiceDay,
  getServiceDay,
  getServiceDayStartMs,
} from '../../planner/timetable/serviceDays.js';
import type { Timetable } from '../../planner/timetable/Timetable.js';
import { getTripSpan, isTripActive } from '../../planner/timetable/trips.js';
import { parseGtfsTime } from '../gtfs/parseGtfsTime.js';
import type { TripDescriptor } from './feedMessage.js';

/** Without a start date, a run of yesterday or tomorrow must be this close to now. */
const ADJACENT_DAY_MARGIN_SECONDS = 3 * 3600;
/** The days around today for which a start date is accepted. */
const DAY_OFFSETS = [-2, -1, 0, 1, 2, 3, 4, 5, 6, 7];

export interface TripRun {
  tripIndex: number;
  serviceDay: number;
}

function groupTripsById({ trips }: Timetable): Map<string, number[]> {
  const tripIndexesById = new Map<string, number[]>();
  trips.ids.forEach((id, tripIndex) => {
    getOrCompute(tripIndexesById, id, () => []).push(tripIndex);
  });
  return tripIndexesById;
}

/** Returns a function that gives undefined for a run that the timetable lacks. */
export function createTripRunMatcher(timetable: Timetable, nowMs: number) {
  const { timeZone } = timetable;
  const tripIndexesById = groupTripsById(timetable);
  const today = getServiceDay(timeZone, nowMs);
  const daysByStartDate = new Map(
    DAY_OFFSETS.map(offset => [
      formatServiceDay(today + offset).replaceAll('-', ''),
      today + offset,
    ])
  );

  function getElapsedSeconds(serviceDay: number) {
    return (nowMs - getServiceDayStartMs(timeZone, serviceDay)) / SECOND_MS;
  }

  // The runs of a frequency-based trip share an id and differ in start time.
  function findTripIndex({ tripId = '', startTime = '' }: TripDescriptor) {
    const tripIndexes = tripIndexesById.get(tripId) ?? [];
    if (tripIndexes.length === 1) return tripIndexes[0];
    const startSeconds = parseGtfsTime(startTime);
    return tripIndexes.find(
      index => getTripSpan(timetable, index).startSeconds === startSeconds
    );
  }

  function inferServiceDay(tripIndex: number) {
    const { startSeconds, endSeconds } = getTripSpan(timetable, tripIndex);
    if (
      getElapsedSeconds(today - 1) <
      endSeconds + ADJACENT_DAY_MARGIN_SECONDS
    ) {
      return today - 1;
    }
    if (
      getElapsedSeconds(today + 1) >
      startSeconds - ADJACENT_DAY_MARGIN_SECONDS
    ) {
      return today + 1;
    }
    return today;
  }

  return function matchTripRun(trip: TripDescriptor): TripRun | undefined {
    const tripIndex = findTripIndex(trip);
    if (tripIndex === undefined) return undefined;
    const serviceDay = trip.startDate
      ? daysByStartDate.get(trip.startDate)
      : inferServiceDay(tripIndex);
    if (serviceDay === undefined) return undefined;
    return isTripActive(timetable, tripIndex, serviceDay)
      ? { tripIndex, serviceDay }
      : undefined;
  };
}
