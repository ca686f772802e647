// Selects the trips that a search on one service day can use.
import { DAY_MS, SECOND_MS } from '../../helpers/time.js';
import {
  getTripRunKey,
  type RealtimeSnapshot,
} from '../timetable/RealtimeSnapshot.js';
import {
  getServiceDayStartMs,
  isServiceActive,
} from '../timetable/serviceDays.js';
import type { Timetable } from '../timetable/Timetable.js';
import type { TripRun } from './Network.js';
import type { TripPattern } from './tripPatterns.js';

interface AdjacentDay {
  serviceDay: number;
  offsetSeconds: number;
  activeServices: boolean[];
}

/**
 * Returns `serviceDay` with the days before and after it, and any earlier day
 * whose trips run on into `serviceDay`.
 */
export function listAdjacentDays(
  { timeZone, services }: Timetable,
  serviceDay: number,
  maxStopTimeSeconds: number
): AdjacentDay[] {
  const overflowDays = Math.floor((maxStopTimeSeconds * SECOND_MS) / DAY_MS);
  const startMs = getServiceDayStartMs(timeZone, serviceDay);
  const days = [];
  for (
    let day = serviceDay - Math.max(1, overflowDays);
    day <= serviceDay + 1;
    day++
  ) {
    days.push({
      serviceDay: day,
      // Consecutive days start 23 or 25 hours apart when the clocks change.
      offsetSeconds:
        (getServiceDayStartMs(timeZone, day) - startMs) / SECOND_MS,
      activeServices: services.map(service => isServiceActive(service, day)),
    });
  }
  return days;
}

/** Returns the pattern's runs on `days`, with live times and without cancelled runs. */
export function listTripRuns(
  pattern: TripPattern,
  days: AdjacentDay[],
  { tripUpdates }: RealtimeSnapshot
): TripRun[] {
  const runs: TripRun[] = [];
  for (const { serviceDay, offsetSeconds, activeServices } of days) {
    for (const trip of pattern.trips) {
      if (!activeServices[trip.serviceIndex]) continue;
      const update = tripUpdates.get(getTripRunKey(trip.tripIndex, serviceDay));
      if (update?.isCancelled) continue;
      const { tripIndex, arrivalSeconds, departureSeconds } = update ?? trip;
      runs.push({
        tripIndex,
        serviceDay,
        offsetSeconds,
        arrivalSeconds,
        departureSeconds,
        update,
      });
    }
  }
  return runs;
}
