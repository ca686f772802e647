// What a search is asked, and what it answers.
import type { Coordinates } from '../geometry/distance.js';

export const TRAVEL_MODES = ['bus', 'bike', 'walk'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

export interface JourneyRequest {
  from: Coordinates;
  to: Coordinates;
  /** The earliest departure, or with `arriveBy` the latest arrival. */
  time: Date;
  arriveBy: boolean;
  modes: TravelMode[];
}
