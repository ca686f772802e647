import { SECOND_MS } from '../../helpers/time.js';
import {
  getTripRunKey,
  StopTimeStatus,
  type RealtimeSnapshot,
  type TripUpdate,
} from '../timetable/RealtimeSnapshot.js';
import {
  getServiceDay,
  getServiceDayStartMs,
  isServiceActive,
} from '../timetable/serviceDays.js';
import type { Line, Timetable } from '../timetable/Timetable.js';
import type { StopDirectory, StopEntry } from './stopDirectory.js';

const DAY_SECONDS = 86_400;
/** Reaches the next run of a line that runs once a week. */
const LOOKAHEAD_DAY_COUNT = 7;

export interface Departure {
  /** Stays the same while the prediction changes. */
  id: string;
  stopId: string;
  platformCode: string | null;
  tripId: string;
  line: Line;
  direction: string;
  time: Date;
  scheduledTime: Date;
  realtime: boolean;
  /** The trip is cancelled, or skips this stop. */
  cancelled: boolean;
  tripIndex: number;
  serviceDay: number;
}

interface DepartureQuery {
  timetable: Timetable;
  stopDirectory: StopDirectory;
  snapshot: RealtimeSnapshot;
  stop: StopEntry;
  fromMs: number;
  limit: number;
}

function createDeparture(
  { timetable, stopDirectory }: DepartureQuery,
  stopTimeIndex: number,
  serviceDay: number,
  update: TripUpdate | undefined
): Departure {
  const { trips, stopTimes, timeZone } = timetable;
  const tripIndex = stopDirectory.tripIndexesByStopTime[stopTimeIndex]!;
  const position = stopTimeIndex - trips.stopTimeOffsets[tripIndex]!;
  const platform = timetable.stops[stopTimes.stopIndexes[stopTimeIndex]!]!;
  const status = update?.statuses[position];
  const isLive = status === StopTimeStatus.Live;
  const isCancelled = update?.isCancelled || status === StopTimeStatus.Skipped;
  const scheduledSeconds = stopTimes.departureSeconds[stopTimeIndex]!;
  const seconds = isLive
    ? update!.departureSeconds[position]!
    : scheduledSeconds;
  const dayStartMs = getServiceDayStartMs(timeZone, serviceDay);
  return {
    id: `${serviceDay}-${stopTimeIndex}`,
    stopId: platform.id,
    platformCode: platform.platformCode,
    tripId: trips.ids[tripIndex]!,
    line: timetable.routes[trips.routeIndexes[tripIndex]!]!.line,
    direction: timetable.headsigns[stopTimes.headsignIndexes[stopTimeIndex]!]!,
    time: new Date(dayStartMs + seconds * SECOND_MS),
    scheduledTime: new Date(dayStartMs + scheduledSeconds * SECOND_MS),
    realtime: isLive || isCancelled,
    cancelled: isCancelled,
    tripIndex,
    serviceDay,
  };
}

/**
 * Returns the day's first `limit` departures that run to the timetable, and
 * every updated one, since a prediction can move it by any amount.
 */
function listDayCandidates(query: DepartureQuery, serviceDay: number) {
  const { timetable, stopDirectory, snapshot, fromMs } = query;
  const { trips, services, stopTimes, timeZone } = timetable;
  const fromSeconds =
    (fromMs - getServiceDayStartMs(timeZone, serviceDay)) / SECOND_MS;
  const candidates: Departure[] = [];
  let scheduledCount = 0;

  for (const index of query.stop.stopTimeIndexes) {
    const tripIndex = stopDirectory.tripIndexesByStopTime[index]!;
    const service = services[trips.serviceIndexes[tripIndex]!]!;
    if (!isServiceActive(service, serviceDay)) continue;

    const update = snapshot.tripUpdates.get(
      getTripRunKey(tripIndex, serviceDay)
    );
    if (update?.isDeleted) continue;
    if (!update) {
      const hasLeft = stopTimes.departureSeconds[index]! < fromSeconds;
      if (hasLeft || scheduledCount === query.limit) continue;
      scheduledCount += 1;
    }
    candidates.push(createDeparture(query, index, serviceDay, update));
  }
  return candidates.filter(departure => departure.time.getTime() >= fromMs);
}

/** Returns the next `limit` departures at or after `fromMs`, by expected time. */
export function findDepartures(query: DepartureQuery): Departure[] {
  const { timeZone, stopTimes } = query.timetable;
  const lastIndex = query.stop.stopTimeIndexes.at(-1);
  if (lastIndex === undefined) return [];

  // Times past 24:00 and delays carry the trips of earlier days into today.
  const today = getServiceDay(timeZone, query.fromMs);
  const firstDay =
    today - Math.ceil(stopTimes.departureSeconds[lastIndex]! / DAY_SECONDS);
  let departures: Departure[] = [];

  for (let day = firstDay; day <= today + LOOKAHEAD_DAY_COUNT; day += 1) {
    const cutoffMs = departures[query.limit - 1]?.time.getTime() ?? Infinity;
    if (cutoffMs <= getServiceDayStartMs(timeZone, day)) break;
    departures = [...departures, ...listDayCandidates(query, day)]
      .sort((left, right) => left.time.getTime() - right.time.getTime())
      .slice(0, query.limit);
  }
  return departures;
}
