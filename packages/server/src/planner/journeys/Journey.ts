// The input and the output of a journey search.
import type { Coordinates } from '../geometry/distance.js';
import type { StreetStep } from '../streets/StreetStep.js';
import type { Line } from '../timetable/Timetable.js';

export const TRAVEL_MODES = ['bus', 'bike', 'walk'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

export interface JourneyRequest {
  from: Coordinates;
  to: Coordinates;
  /** The earliest departure, or with `arriveBy` the latest arrival. */
  time: Date;
  arriveBy: boolean;
  /** `walk` means walking all the way; walking to a stop or station is always allowed. */
  modes: TravelMode[];
}

interface LegBase {
  fromName: string | null;
  toName: string | null;
  from: Coordinates;
  to: Coordinates;
  start: Date;
  end: Date;
  distanceMetres: number;
  geometry: string;
}

export interface StreetLeg extends LegBase {
  steps: StreetStep[];
  isEstimated: boolean;
}

interface WalkLeg extends StreetLeg {
  mode: 'walk';
}

interface BikeLeg extends StreetLeg {
  mode: 'bike';
  fromStationId: string;
  toStationId: string;
  bikesAvailable: number;
  docksAvailable: number;
}

interface IntermediateStop extends Coordinates {
  stopId: string;
  name: string;
  time: Date;
}

export interface BusLeg extends LegBase {
  mode: 'bus';
  line: Line;
  direction: string;
  fromStopId: string;
  toStopId: string;
  realtime: boolean;
  delaySec: number;
  intermediateStops: IntermediateStop[];
}

export type JourneyLeg = WalkLeg | BikeLeg | BusLeg;

export interface Journey {
  id: string;
  durationSec: number;
  departure: Date;
  arrival: Date;
  walkingMetres: number;
  transferCount: number;
  legs: JourneyLeg[];
  fareZones: string[];
}

export interface JourneyRefusal {
  code:
    | 'origin_outside_area'
    | 'destination_outside_area'
    | 'same_origin_and_destination'
    | 'date_outside_timetable';
  detail: string;
}

export type JourneyResult =
  { journeys: Journey[] } | { refusal: JourneyRefusal };
