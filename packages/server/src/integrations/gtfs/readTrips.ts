import type {
  StopTimeInput,
  TripInput,
} from '../../planner/timetable/buildTimetable.js';
import { NO_INDEX } from '../../planner/timetable/Timetable.js';
import type { FeedReader } from './feedReader.js';
import type { Row } from './Row.js';

/** Stands for a blank time until it is interpolated. */
export const BLANK_SECONDS = -1;

/** Types 2 and 3 are served on request, so riders can use them. */
const IS_SERVED_BY_PICKUP_TYPE = new Map([
  ['', true],
  ['0', true],
  ['1', false],
  ['2', true],
  ['3', true],
]);

export interface FeedStopTime extends StopTimeInput {
  line: number;
}

export interface FeedTrip extends TripInput {
  stopTimes: FeedStopTime[];
}

type FeedIndexes = Record<
  'routeIndexes' | 'serviceIndexes' | 'shapeIndexes' | 'stopIndexes',
  Map<string, number>
>;

function readTrip(row: Row, id: string, indexes: FeedIndexes): FeedTrip {
  const { routeIndexes, serviceIndexes, shapeIndexes } = indexes;
  const hasShape = shapeIndexes.size > 0 && row.hasValue('shape_id');
  return {
    id,
    routeIndex: row.readReference('route_id', routeIndexes, 'routes.txt'),
    serviceIndex: row.readReference(
      'service_id',
      serviceIndexes,
      'calendar.txt or calendar_dates.txt'
    ),
    shapeIndex: hasShape
      ? row.readReference('shape_id', shapeIndexes, 'shapes.txt')
      : NO_INDEX,
    headsign: row.getText('trip_headsign'),
    stopTimes: [],
  };
}

function readOptionalSeconds(row: Row, column: string): number | null {
  return row.hasValue(column) ? row.readSeconds(column) : null;
}

function readStopTime(row: Row, { stopIndexes }: FeedIndexes): FeedStopTime {
  const arrivalSeconds = readOptionalSeconds(row, 'arrival_time');
  const departureSeconds =
    row.getText('departure_time') === row.getText('arrival_time')
      ? arrivalSeconds
      : readOptionalSeconds(row, 'departure_time');
  return {
    line: row.line,
    stopIndex: row.readReference('stop_id', stopIndexes, 'stops.txt'),
    sequence: row.readInteger('stop_sequence'),
    arrivalSeconds: arrivalSeconds ?? departureSeconds ?? BLANK_SECONDS,
    departureSeconds: departureSeconds ?? arrivalSeconds ?? BLANK_SECONDS,
    headsign: row.getText('stop_headsign'),
    canBoard: row.readEnum('pickup_type', IS_SERVED_BY_PICKUP_TYPE),
    canAlight: row.readEnum('drop_off_type', IS_SERVED_BY_PICKUP_TYPE),
  };
}

/** Returns the trips by id, with their stop times in the file's order. */
export async function readTrips(
  reader: FeedReader,
  indexes: FeedIndexes
): Promise<Map<string, FeedTrip>> {
  const trips = new Map<string, FeedTrip>();
  await reader.readRows('trips.txt', row => {
    const id = row.readUniqueId('trip_id', trips);
    trips.set(id, readTrip(row, id, indexes));
  });
  await reader.readRows('stop_times.txt', row => {
    const trip = row.readReference('trip_id', trips, 'trips.txt');
    trip.stopTimes.push(readStopTime(row, indexes));
  });
  return trips;
}
