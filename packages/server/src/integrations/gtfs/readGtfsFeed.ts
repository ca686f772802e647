import { buildTimetable } from '../../planner/timetable/buildTimetable.js';
import { NO_INDEX, type Timetable } from '../../planner/timetable/Timetable.js';
import { completeTrip } from './completeTrip.js';
import {
  createFeedReader,
  type FeedListeners,
  type FeedReader,
} from './feedReader.js';
import { withFeedFiles } from './feedSource.js';
import { readFrequencies, shiftTrip } from './frequencies.js';
import { GtfsError } from './GtfsError.js';
import { readAgency } from './readAgency.js';
import { readRoutes } from './readRoutes.js';
import { readServices } from './readServices.js';
import { readShapes } from './readShapes.js';
import { readStops } from './readStops.js';
import { readTransfers } from './readTransfers.js';
import { readTrips, type FeedTrip } from './readTrips.js';

export interface GtfsOptions extends FeedListeners {
  /** Leaves out the routes whose line name matches, with their trips. */
  excludedRoutePattern?: RegExp;
}

function selectUsableTrips(reader: FeedReader, allTrips: FeedTrip[]) {
  const includedTrips = allTrips.filter(trip => trip.routeIndex !== NO_INDEX);
  const trips = includedTrips.filter(trip => trip.stopTimes.length >= 2);
  if (trips.length < includedTrips.length) {
    reader.reportWarning(
      `trips.txt: trips with fewer than 2 stop times are left out (${includedTrips.length - trips.length})`
    );
  }
  return trips;
}

async function readTimetable(reader: FeedReader, excludedPattern?: RegExp) {
  const agency = await readAgency(reader);
  const { stops, stopIndexes } = await readStops(reader);
  const { routes, routeIndexes } = await readRoutes(reader, excludedPattern);
  const { services, serviceIndexes } = await readServices(reader);
  const { shapes, shapeIndexes } = await readShapes(reader);
  const indexes = { stopIndexes, routeIndexes, serviceIndexes, shapeIndexes };
  const transfers = await readTransfers(reader, indexes);
  const tripsById = await readTrips(reader, indexes);
  const startsByTrip = await readFrequencies(reader, tripsById);

  const usableTrips = selectUsableTrips(reader, [...tripsById.values()]);
  for (const trip of usableTrips) completeTrip(trip, stops);
  const trips = usableTrips.flatMap(
    trip => startsByTrip.get(trip)?.map(start => shiftTrip(trip, start)) ?? trip
  );
  return buildTimetable({
    ...agency,
    stops,
    routes,
    services,
    shapes,
    transfers,
    trips,
  });
}

/** Reads a GTFS zip archive or directory. A defect throws an OperatorError. */
export async function readGtfsFeed(
  feedPath: string,
  options: GtfsOptions = {}
): Promise<Timetable> {
  const timetable = await withFeedFiles(feedPath, files =>
    readTimetable(
      createFeedReader(files, options),
      options.excludedRoutePattern
    )
  );
  if (timetable.firstServiceDay > timetable.lastServiceDay) {
    throw new GtfsError(
      { fileName: 'trips.txt' },
      'no trip has both a service day and at least 2 rows in stop_times.txt'
    );
  }
  return timetable;
}
