import type { StreetPoint } from '../streets/StreetRouter.js';

/** A stop or station that is further from every street lies beyond the street data. */
export const MAX_FACILITY_GAP_METRES = 100;

/** A point at which a leg starts or ends. The origin and destination have no name. */
export interface Waypoint extends StreetPoint {
  name: string | null;
}

export interface StopWaypoint extends Waypoint {
  stopIndex: number;
}

export interface StationWaypoint extends Waypoint {
  stationId: string;
}
