// The input of RAPTOR, in the terms of Delling, Pajor and Werneck, "Round-Based
// Public Transit Routing". Times are seconds from the start of one service day.
import type { TripUpdate } from '../timetable/RealtimeSnapshot.js';

/** A sequence of stops. The arrays have one entry per position in it. */
export interface StopPattern {
  stops: Int32Array;
  canBoard: Uint8Array;
  canAlight: Uint8Array;
}

/** A timetable trip on one service day. */
export interface TripRun {
  tripIndex: number;
  serviceDay: number;
  /** Added to the run's own times, it gives network times. */
  offsetSeconds: number;
  arrivalSeconds: Int32Array;
  departureSeconds: Int32Array;
  update: TripUpdate | undefined;
}

/** Trips with one stop pattern, sorted by time, of which none overtakes another. */
export interface RaptorRoute extends StopPattern {
  trips: TripRun[];
  /** Indexed by `trip * stops.length + position`. */
  arrivals: Int32Array;
  departures: Int32Array;
  /** Each trip's departure from the first stop. */
  startTimes: Int32Array;
}

/** The routes that call at each stop. A loop calls at one stop twice. */
export interface StopCalls {
  /** Stop `s` owns the entries from `[s]` up to, not including, `[s + 1]`. */
  offsets: Int32Array;
  routeIndexes: Int32Array;
  positions: Int32Array;
}

/** Staying at a stop to change vehicles is a transfer from the stop to itself. */
export interface StopTransfer {
  fromStop: number;
  toStop: number;
  /** The least time from alighting to boarding. */
  seconds: number;
}

/** The transfers that start at each stop, laid out like StopCalls. */
export interface TransferTable {
  offsets: Int32Array;
  toStops: Int32Array;
  seconds: Int32Array;
}

export interface Network {
  stopCount: number;
  routes: RaptorRoute[];
  /** A route position is `routeOffsets[route] + position`: one number across all routes. */
  routeOffsets: Int32Array;
  /** The route's number of trips, at each route position. */
  tripCounts: Int32Array;
  boardCalls: StopCalls;
  alightCalls: StopCalls;
  transfers: TransferTable;
  /** The same transfers with their ends swapped. */
  mirroredTransfers: TransferTable;
}
