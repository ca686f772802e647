// Plans journeys in small cities that a test describes inline, on a grid of metres.
import type { BikeStation } from '../../src/integrations/bikes/BikeStation.js';
import type {
  Journey,
  JourneyRequest,
  TravelMode,
} from '../../src/planner/journeys/Journey.js';
import { planJourneys } from '../../src/planner/journeys/planJourneys.js';
import { createRoutingCity } from '../../src/planner/journeys/RoutingCity.js';
import { buildStreetGraph } from '../../src/planner/streets/buildStreetGraph.js';
import {
  getTripRunKey,
  StopTimeStatus,
  type RealtimeSnapshot,
  type TripUpdate,
} from '../../src/planner/timetable/RealtimeSnapshot.js';
import { parseServiceDay } from '../../src/planner/timetable/serviceDays.js';
import type { Timetable } from '../../src/planner/timetable/Timetable.js';
import {
  createTestOsm,
  getGridPosition,
  type GridPoint,
  type TestWay,
} from '../support/testStreets.js';
import {
  createTestTimetable,
  type TestNetwork,
  type TestTrip,
} from '../support/testTimetable.js';

/** A Monday. */
const TEST_DATE = '2027-01-11';

export interface TestUpdate {
  tripIndex: number;
  date?: string;
  isCancelled?: boolean;
  delaySeconds?: number;
  skippedPosition?: number;
}

interface TestCity extends Partial<TestNetwork> {
  ways?: TestWay[];
  stations?: BikeStation[];
  updates?: TestUpdate[];
}

interface TestRequest {
  from?: GridPoint;
  to?: GridPoint;
  date?: string;
  /** `HH:MM` in the city's winter time. */
  time?: string;
  arriveBy?: boolean;
  modes?: TravelMode[];
}

export function createStop(
  id: string,
  point: GridPoint,
  zoneId: string | null = null
) {
  return { id, zoneId, ...getGridPosition(point) };
}

/** Stops A, B and C lie 3 km apart on the x axis. A request goes from A to C by default. */
export const STOPS = [
  createStop('A', [0, 0]),
  createStop('B', [3000, 0]),
  createStop('C', [6000, 0]),
];

/** Reads calls such as `A 09:05, C 09:20`. */
export function createTrip(line: string, calls: string): TestTrip {
  const stopTimes = calls.split(', ').map((call): [string, string] => {
    const [stopId = '', time = ''] = call.split(' ');
    return [stopId, time];
  });
  return { line, stopTimes };
}

/** Like `createTrip`, but the trip does not run on the adjacent days. */
export function createMondayTrip(line: string, calls: string): TestTrip {
  return { ...createTrip(line, calls), dates: [TEST_DATE] };
}

function createTripUpdate(
  { trips, stopTimes }: Timetable,
  update: TestUpdate
): TripUpdate {
  const { tripIndex, delaySeconds = 0, isCancelled = false } = update;
  const [start, end] = trips.stopTimeOffsets.subarray(tripIndex);
  const delayTimes = (times: Int32Array) =>
    times.slice(start, end).map(time => time + delaySeconds);
  const arrivalSeconds = delayTimes(stopTimes.arrivalSeconds);
  return {
    tripIndex,
    serviceDay: parseServiceDay(update.date ?? TEST_DATE),
    isCancelled,
    arrivalSeconds,
    departureSeconds: delayTimes(stopTimes.departureSeconds),
    statuses: Uint8Array.from(arrivalSeconds, (_time, position) =>
      position === update.skippedPosition
        ? StopTimeStatus.Skipped
        : StopTimeStatus.Live
    ),
  };
}

export function createSnapshot(
  timetable: Timetable,
  updates: TestUpdate[]
): RealtimeSnapshot {
  const entries = updates
    .map(update => createTripUpdate(timetable, update))
    .map(
      item => [getTripRunKey(item.tripIndex, item.serviceDay), item] as const
    );
  return { tripUpdates: new Map(entries) };
}

export function createRequest(request: TestRequest = {}): JourneyRequest {
  const { date = TEST_DATE, time = '09:00' } = request;
  return {
    from: getGridPosition(request.from ?? [0, 0]),
    to: getGridPosition(request.to ?? [6000, 0]),
    time: new Date(`${date}T${time}+02:00`),
    arriveBy: request.arriveBy ?? false,
    modes: request.modes ?? ['bus'],
  };
}

/** Throws an error with the refusal's code if the request is refused. */
export function findJourneys(
  testCity: TestCity,
  request?: TestRequest
): Journey[] {
  const timetable = createTestTimetable({
    stops: STOPS,
    trips: [createTrip('1', 'A 09:10, B 09:20, C 09:30')],
    ...testCity,
  });
  const streetGraph = buildStreetGraph(createTestOsm(testCity.ways ?? []));
  const city = createRoutingCity(timetable, streetGraph);
  city.bikes.setStations(testCity.stations ?? []);
  city.transit.setSnapshot(createSnapshot(timetable, testCity.updates ?? []));

  const result = planJourneys(city, createRequest(request));
  if ('refusal' in result) throw new Error(result.refusal.code);
  return result.journeys;
}

function formatTime(instant: Date): string {
  return instant.toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Bucharest',
    timeStyle: 'short',
  });
}

/** Returns one line per journey, such as `09:05-09:32 walk 4 walk`. */
export function findOutlines(
  testCity: TestCity,
  request?: TestRequest
): string[] {
  return findJourneys(testCity, request).map(({ departure, arrival, legs }) => {
    const names = legs.map(leg =>
      leg.mode === 'bus' ? leg.line.name : leg.mode
    );
    return `${formatTime(departure)}-${formatTime(arrival)} ${names.join(' ')}`;
  });
}
