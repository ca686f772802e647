// The shared-bike stations on the street graph. Counts change every minute and
// positions hardly ever, so travel times are kept until a station moves.
import type { Coordinates } from '../geometry/distance.js';
import { PointIndex } from '../geometry/PointIndex.js';
import { getOrCompute } from '../getOrCompute.js';
import type { Reach, StreetRouter } from '../streets/StreetRouter.js';
import {
  MAX_FACILITY_GAP_METRES,
  type StationWaypoint,
  type StopWaypoint,
  type Waypoint,
} from './Waypoint.js';

const MAX_STATION_WALK_SECONDS = 15 * 60;
const MAX_STOP_WALK_SECONDS = 5 * 60;
const MAX_RIDE_SECONDS = 60 * 60;

export interface StationStatus extends Coordinates {
  stationId: string;
  name: string;
  bikesAvailable: number;
  docksAvailable: number;
  isRenting: boolean;
  isReturning: boolean;
}

export type StationRole = 'pickup' | 'return';

function describeLayout(stations: readonly StationStatus[]): string {
  return stations
    .map(({ stationId, name, lat, lon }) => [stationId, name, lat, lon].join())
    .sort()
    .join();
}

export class BikeNetwork {
  private statuses = new Map<string, StationStatus>();
  private layout = '';
  private stations = new PointIndex<StationWaypoint>([]);
  private readonly rides = new Map<string, Reach<StationWaypoint>[]>();
  private readonly stopWalks = new Map<string, Reach<StopWaypoint>[]>();

  constructor(
    private readonly streets: StreetRouter,
    private readonly servedStops: PointIndex<StopWaypoint>
  ) {}

  setStations(stations: readonly StationStatus[]): void {
    this.statuses = new Map(stations.map(item => [item.stationId, item]));
    const layout = describeLayout(stations);
    if (layout === this.layout) return;

    this.layout = layout;
    this.rides.clear();
    this.stopWalks.clear();
    this.stations = new PointIndex(
      stations.map(station => ({
        ...this.streets.snapPoint(station, MAX_FACILITY_GAP_METRES),
        name: station.name,
        stationId: station.stationId,
      }))
    );
  }

  getStatus(station: StationWaypoint): StationStatus {
    return this.statuses.get(station.stationId)!;
  }

  /** Returns the stations within walking distance that can serve `role`. */
  findStations(point: Waypoint, role: StationRole): Reach<StationWaypoint>[] {
    return this.streets
      .findReachable(point, this.stations, {
        mode: 'walk',
        maxSeconds: MAX_STATION_WALK_SECONDS,
      })
      .filter(({ target }) => this.canServe(target, role));
  }

  /** Returns the other end of each possible ride in which `station` has `role`. */
  listRides(
    station: StationWaypoint,
    role: StationRole
  ): Reach<StationWaypoint>[] {
    const rides = getOrCompute(this.rides, `${role} ${station.stationId}`, () =>
      this.streets.findReachable(station, this.stations, {
        mode: 'bike',
        maxSeconds: MAX_RIDE_SECONDS,
        isReversed: role === 'return',
      })
    );
    const otherRole = role === 'pickup' ? 'return' : 'pickup';
    return rides.filter(
      ({ target }) => target !== station && this.canServe(target, otherRole)
    );
  }

  listNearbyStops(station: StationWaypoint): Reach<StopWaypoint>[] {
    return getOrCompute(this.stopWalks, station.stationId, () =>
      this.streets.findReachable(station, this.servedStops, {
        mode: 'walk',
        maxSeconds: MAX_STOP_WALK_SECONDS,
      })
    );
  }

  private canServe(station: StationWaypoint, role: StationRole): boolean {
    const status = this.getStatus(station);
    return role === 'pickup'
      ? status.isRenting && status.bikesAvailable > 0
      : status.isReturning && status.docksAvailable > 0;
  }
}
