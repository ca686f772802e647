import type { TripRun } from './Network.js';

export const MAX_RIDE_COUNT = 5;
/** A path ends less than this long after the query's time. */
export const HORIZON_SECONDS = 24 * 60 * 60;

/** The way between a stop and the origin (access) or the destination (egress). */
export interface StopLink {
  stop: number;
  seconds: number;
  /** Counts as extra duration when paths are compared, but takes no time. */
  penaltySeconds: number;
}

export interface TransitQuery {
  /** Each list has at most one link per stop. */
  accessLinks: StopLink[];
  egressLinks: StopLink[];
  /** The earliest departure from the origin. */
  time: number;
  /** The range of departures to search. With 0 it is an earliest-arrival query. */
  windowSeconds: number;
}

/** The part of a path on one vehicle. Positions index the trip's stop times. */
export interface Ride {
  run: TripRun;
  boardPosition: number;
  boardStop: number;
  boardTime: number;
  alightPosition: number;
  alightStop: number;
  alightTime: number;
}

/** One or more rides, with a transfer between each two. */
export type TransitPath = Ride[];
