// The town's timetable: every line runs day and night, on every date.
import { stringify } from 'csv-stringify/sync';
import { formatGtfsTime } from '../../formatGtfsTime.js';
import { TOWN_NAME, type Town } from './generateTown.js';
import { LINE_PLANS, STATION_NAMES } from './plan/busNetwork.js';
import { toCoordinates } from './planeGeometry.js';
import {
  routeBusLines,
  type LineDirection,
  type Platform,
} from './routeBusLines.js';

// Minutes from the start of the service day, which ends after midnight.
const DAY_START_MINUTES = 5 * 60;
const NIGHT_START_MINUTES = 23 * 60;
const NIGHT_END_MINUTES = DAY_START_MINUTES + 24 * 60;
const NIGHT_HEADWAY_FACTOR = 2;
const BUS_METRES_PER_MINUTE = 340;
const SERVICE_ID = 'daily';

const AGENCY = {
  agency_id: 'TPA',
  agency_name: `Transport Public ${TOWN_NAME}`,
  agency_url: 'https://transport.example',
  agency_timezone: 'Europe/Bucharest',
  agency_lang: 'ro',
};

// prettier-ignore
const CALENDAR = {
  service_id: SERVICE_ID,
  monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1, saturday: 1, sunday: 1,
  start_date: '20200101',
  end_date: '20991231',
};

function listStartMinutes({ line, directionId }: LineDirection): number[] {
  const { headwayMinutes } = line;
  // Staggers the lines, so that they do not all leave at the same minute.
  const offset = (LINE_PLANS.indexOf(line) * 3 + directionId) % headwayMinutes;
  const startMinutes = [];
  let minutes = DAY_START_MINUTES + offset;
  while (minutes < NIGHT_END_MINUTES) {
    startMinutes.push(minutes);
    const isNight = minutes >= NIGHT_START_MINUTES;
    minutes += headwayMinutes * (isNight ? NIGHT_HEADWAY_FACTOR : 1);
  }
  return startMinutes;
}

function getShapeId({ line, directionId }: LineDirection): string {
  return `${line.name}-${directionId}`;
}

function createTrip(direction: LineDirection, startMinutes: number) {
  const tripId = `${getShapeId(direction)}-${startMinutes}`;
  return {
    row: {
      route_id: direction.line.name,
      service_id: SERVICE_ID,
      trip_id: tripId,
      trip_headsign: direction.calls.at(-1)?.platform.name,
      direction_id: direction.directionId,
      shape_id: getShapeId(direction),
    },
    stopTimeRows: direction.calls.map(({ platform, distanceMetres }, index) => {
      const rideMinutes = Math.round(distanceMetres / BUS_METRES_PER_MINUTE);
      const time = formatGtfsTime((startMinutes + rideMinutes) * 60);
      return {
        trip_id: tripId,
        arrival_time: time,
        departure_time: time,
        stop_id: platform.id,
        stop_sequence: index + 1,
      };
    }),
  };
}

/** Returns the platform's row, after that of its station if it has one. */
function createStopRows({ id, stopId, name, point }: Platform) {
  const { lat, lon } = toCoordinates(point);
  const row = {
    stop_id: id,
    stop_name: name,
    stop_lat: lat,
    stop_lon: lon,
    zone_id: 'Oras',
    location_type: 0,
    parent_station: '',
  };
  if (!STATION_NAMES.includes(name)) return [row];
  return [
    { ...row, stop_id: stopId, zone_id: '', location_type: 1 },
    { ...row, parent_station: stopId },
  ];
}

function listStopRows(directions: LineDirection[]) {
  const rows = directions
    .flatMap(direction => direction.calls)
    .flatMap(call => createStopRows(call.platform));
  return [...new Map(rows.map(row => [row.stop_id, row])).values()];
}

function listRouteRows() {
  return LINE_PLANS.map(line => ({
    route_id: line.name,
    agency_id: AGENCY.agency_id,
    route_short_name: line.name,
    route_long_name: `${line.viaStops[0]} – ${line.viaStops.at(-1)}`,
    route_type: 3,
    route_color: line.colour,
    route_text_color: line.textColour,
  }));
}

function listShapeRows(direction: LineDirection) {
  return direction.shape.map(toCoordinates).map(({ lat, lon }, index) => ({
    shape_id: getShapeId(direction),
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index + 1,
  }));
}

/** Returns the content of each file of the feed, by file name. */
export function renderGtfs(town: Town): Record<string, string> {
  const directions = routeBusLines(town.network.streets);
  const trips = directions.flatMap(direction =>
    listStartMinutes(direction).map(minutes => createTrip(direction, minutes))
  );
  const renderCsv = (rows: object[]) => stringify(rows, { header: true });
  return {
    'agency.txt': renderCsv([AGENCY]),
    'calendar.txt': renderCsv([CALENDAR]),
    'routes.txt': renderCsv(listRouteRows()),
    'stops.txt': renderCsv(listStopRows(directions)),
    'shapes.txt': renderCsv(directions.flatMap(listShapeRows)),
    'trips.txt': renderCsv(trips.map(trip => trip.row)),
    'stop_times.txt': renderCsv(trips.flatMap(trip => trip.stopTimeRows)),
  };
}
