// The in-memory timetable. It is plain data, so it can be stored in the
// database and cloned into worker threads.
import type { Coordinates } from '../geometry/distance.js';

/** Marks an absent reference in an index column. */
export const NO_INDEX = -1;

export const VEHICLE_TYPES = [
  'bus',
  'trolleybus',
  'tram',
  'metro',
  'train',
  'ferry',
  'cable',
  'other',
] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];

/** A platform, or a station that groups platforms. Trips call only at platforms. */
export interface Stop extends Coordinates {
  id: string;
  name: string;
  zoneId: string | null;
  platformCode: string | null;
  /** The platform's station, or NO_INDEX. */
  parentIndex: number;
}

/** A route as riders know it. Colours are `#RRGGBB`. */
export interface Line {
  name: string;
  vehicleType: VehicleType;
  colour: string | null;
  textColour: string | null;
}

export interface Route {
  id: string;
  agencyId: string | null;
  /** The GTFS `route_type`, basic or extended. */
  type: number;
  line: Line;
}

/** The days on which trips run. A service day counts days from 1970-01-01. */
export interface Service {
  /** Monday first. */
  weekdays: boolean[];
  startDay: number;
  endDay: number;
  /** Maps a service day to whether the service runs, overriding `weekdays`. */
  exceptions: Map<number, boolean>;
}

/** One entry per trip. The runs of a frequency-based trip share its id. */
export interface TripColumns {
  ids: string[];
  routeIndexes: Int32Array;
  serviceIndexes: Int32Array;
  /** NO_INDEX for a trip without a shape. */
  shapeIndexes: Int32Array;
  /** Trip `i` owns the stop times from `[i]` up to, not including, `[i + 1]`. */
  stopTimeOffsets: Int32Array;
}

/** One entry per stop time. Seconds count from the start of the service day. */
export interface StopTimeColumns {
  stopIndexes: Int32Array;
  arrivalSeconds: Int32Array;
  departureSeconds: Int32Array;
  /** The GTFS `stop_sequence`, to which real-time updates refer. */
  sequences: Uint32Array;
  headsignIndexes: Int32Array;
  /** 1 or 0. Always 0 at a trip's last stop. */
  canBoard: Uint8Array;
  /** 1 or 0. Always 0 at a trip's first stop. */
  canAlight: Uint8Array;
}

export interface ShapeColumns {
  /** Shape `i` owns the points from `[i]` up to, not including, `[i + 1]`. */
  pointOffsets: Int32Array;
  lats: Float64Array;
  lons: Float64Array;
}

/** A row of transfers.txt. A station's index stands for all its platforms. */
export interface Transfer {
  fromStopIndex: number;
  toStopIndex: number;
  /** NO_INDEX when the rule applies to every route. */
  fromRouteIndex: number;
  toRouteIndex: number;
  type: 'recommended' | 'timed' | 'minimum_time' | 'forbidden';
  minTransferSeconds: number | null;
}

export interface Timetable {
  timeZone: string;
  publisherName: string;
  firstServiceDay: number;
  lastServiceDay: number;
  stops: Stop[];
  routes: Route[];
  services: Service[];
  headsigns: string[];
  trips: TripColumns;
  stopTimes: StopTimeColumns;
  shapes: ShapeColumns;
  transfers: Transfer[];
}
