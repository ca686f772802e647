// Reads single trips out of the timetable's columns.
import { isServiceActive } from './serviceDays.js';
import type { Timetable } from './Timetable.js';

export interface TripStopTime {
  stopId: string;
  sequence: number;
  arrivalSeconds: number;
  departureSeconds: number;
}

export function isTripActive(
  { trips, services }: Timetable,
  tripIndex: number,
  serviceDay: number
): boolean {
  return isServiceActive(
    services[trips.serviceIndexes[tripIndex]!]!,
    serviceDay
  );
}

/** Returns the first departure and the last arrival. */
export function getTripSpan(
  { trips, stopTimes }: Timetable,
  tripIndex: number
) {
  const offsets = trips.stopTimeOffsets;
  return {
    startSeconds: stopTimes.departureSeconds[offsets[tripIndex]!]!,
    endSeconds: stopTimes.arrivalSeconds[offsets[tripIndex + 1]! - 1]!,
  };
}

export function listTripStopTimes(
  { trips, stops, stopTimes }: Timetable,
  tripIndex: number
): TripStopTime[] {
  const start = trips.stopTimeOffsets[tripIndex]!;
  const end = trips.stopTimeOffsets[tripIndex + 1]!;
  return Array.from(
    stopTimes.stopIndexes.subarray(start, end),
    (stopIndex, position) => ({
      stopId: stops[stopIndex]!.id,
      sequence: stopTimes.sequences[start + position]!,
      arrivalSeconds: stopTimes.arrivalSeconds[start + position]!,
      departureSeconds: stopTimes.departureSeconds[start + position]!,
    })
  );
}
