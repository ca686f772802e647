// Real-time predictions, resolved against one timetable. Plain data, like the timetable.

export const StopTimeStatus = {
  /** No prediction: the timetable's times, kept in order with the predicted ones. */
  Scheduled: 0,
  Live: 1,
  /** The vehicle does not call here. */
  Skipped: 2,
} as const;

/** One run of a trip. The arrays have one entry per stop time of the trip. */
export interface TripUpdate {
  tripIndex: number;
  serviceDay: number;
  isCancelled: boolean;
  /** A cancelled run that the operator wants left off departure lists. */
  isDeleted?: boolean;
  /** Seconds from the start of `serviceDay`; they never decrease along the trip. */
  arrivalSeconds: Int32Array;
  departureSeconds: Int32Array;
  /** StopTimeStatus values. */
  statuses: Uint8Array;
}

export interface RealtimeSnapshot {
  /** Keyed by `getTripRunKey`. */
  tripUpdates: ReadonlyMap<number, TripUpdate>;
}

export const EMPTY_SNAPSHOT: RealtimeSnapshot = { tripUpdates: new Map() };

export function getTripRunKey(tripIndex: number, serviceDay: number): number {
  return serviceDay * 2 ** 32 + tripIndex;
}
