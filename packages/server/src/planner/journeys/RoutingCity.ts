import { PointIndex } from '../geometry/PointIndex.js';
import type { Projection } from '../geometry/polyline.js';
import { TransitRouter } from '../raptor/TransitRouter.js';
import type { StreetGraph } from '../streets/StreetGraph.js';
import { StreetRouter } from '../streets/StreetRouter.js';
import type { Timetable } from '../timetable/Timetable.js';
import { BikeNetwork } from './BikeNetwork.js';
import { buildFootpaths, type Footpath } from './footpaths.js';
import { MAX_FACILITY_GAP_METRES, type StopWaypoint } from './Waypoint.js';

/** Everything that searches share. Live data goes into `transit` and `bikes`. */
export interface RoutingCity {
  timetable: Timetable;
  streets: StreetRouter;
  transit: TransitRouter;
  bikes: BikeNetwork;
  /** Indexed like the timetable's stops, as are the footpaths. */
  stops: StopWaypoint[];
  footpaths: Footpath[][];
  servedStops: PointIndex<StopWaypoint>;
  /** Caches the positions of stops on shapes. */
  shapeMatches: Map<string, Projection[]>;
}

export function createRoutingCity(
  timetable: Timetable,
  streetGraph: StreetGraph | undefined
): RoutingCity {
  const streets = new StreetRouter(streetGraph);
  const stops = timetable.stops.map((stop, stopIndex) => ({
    ...streets.snapPoint(stop, MAX_FACILITY_GAP_METRES),
    name: stop.name,
    stopIndex,
  }));
  const servedIndexes = new Set(timetable.stopTimes.stopIndexes);
  const servedStops = new PointIndex(
    stops.filter(stop => servedIndexes.has(stop.stopIndex))
  );
  const footpaths = buildFootpaths(timetable, streets, servedStops);
  return {
    timetable,
    streets,
    transit: new TransitRouter(timetable, footpaths.flat()),
    bikes: new BikeNetwork(streets, servedStops),
    stops,
    footpaths,
    servedStops,
    shapeMatches: new Map(),
  };
}
