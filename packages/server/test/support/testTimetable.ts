// Builds small timetables from a few inline stops and trips.
import type { AppContext } from '../../src/appContext.js';
import type { Coordinates } from '../../src/planner/geometry/distance.js';
import {
  buildTimetable,
  type StopTimeInput,
} from '../../src/planner/timetable/buildTimetable.js';
import { parseServiceDay } from '../../src/planner/timetable/serviceDays.js';
import {
  NO_INDEX,
  type Route,
  type Service,
  type Stop,
  type Timetable,
  type Transfer,
} from '../../src/planner/timetable/Timetable.js';
import { publishDataset } from '../../src/services/city/datasets.js';
import { TIMETABLE_DATASET } from '../../src/services/transit/timetableStore.js';

/** `HH:MM`, `HH:MM:SS` or seconds from the start of the service day. */
type TestTime = string | number;

interface TestStop extends Partial<Omit<Stop, 'parentIndex'>> {
  id: string;
  parentId?: string;
}

type TestStopTime = [
  stopId: string,
  departure: TestTime,
  options?: { arrival?: TestTime; canBoard?: boolean; canAlight?: boolean },
];

export interface TestTrip {
  id?: string;
  /** Also the route's id. */
  line?: string;
  headsign?: string;
  /** `YYYY-MM-DD`. Without it the trip runs daily in 2026 and 2027. */
  dates?: string[];
  shape?: Coordinates[];
  stopTimes: TestStopTime[];
}

interface TestTransfer extends Partial<
  Pick<Transfer, 'type' | 'minTransferSeconds'>
> {
  from: string;
  to: string;
}

export interface TestNetwork {
  /** A stop that only `trips` names is added, 1.1 km north of the previous one. */
  stops?: TestStop[];
  trips: TestTrip[];
  transfers?: TestTransfer[];
}

function parseSeconds(time: TestTime): number {
  if (typeof time === 'number') return time;
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

function createStops(stopIds: string[], stops: TestStop[]): Stop[] {
  return stopIds.map((id, index) => {
    const { parentId = '', ...fields } = stops[index] ?? { id };
    return {
      name: id,
      lat: 45.65 + index * 0.01,
      lon: 25.6,
      zoneId: null,
      platformCode: null,
      parentIndex: stopIds.indexOf(parentId),
      ...fields,
    };
  });
}

function createRoute(name: string): Route {
  return {
    id: name,
    agencyId: null,
    type: 3,
    line: { name, vehicleType: 'bus', colour: null, textColour: null },
  };
}

function createService({ dates }: TestTrip): Service {
  return {
    weekdays: Array<boolean>(7).fill(dates === undefined),
    startDay: parseServiceDay('2026-01-01'),
    endDay: parseServiceDay('2027-12-31'),
    exceptions: new Map(dates?.map(date => [parseServiceDay(date), true])),
  };
}

function createStopTimes(stopIds: string[], trip: TestTrip): StopTimeInput[] {
  return trip.stopTimes.map(([stopId, departure, options = {}], position) => ({
    stopIndex: stopIds.indexOf(stopId),
    sequence: position + 1,
    arrivalSeconds: parseSeconds(options.arrival ?? departure),
    departureSeconds: parseSeconds(departure),
    headsign: '',
    canBoard: options.canBoard ?? true,
    canAlight: options.canAlight ?? true,
  }));
}

/** Stop and trip indexes follow the order of `stops` and `trips`. */
export function createTestTimetable(network: TestNetwork): Timetable {
  const { stops = [], trips, transfers = [] } = network;
  const calledStopIds = trips.flatMap(trip => trip.stopTimes.map(([id]) => id));
  const stopIds = [
    ...new Set([...stops.map(({ id }) => id), ...calledStopIds]),
  ];
  const lineNames = [...new Set(trips.map(trip => trip.line ?? '1'))];

  return buildTimetable({
    timeZone: 'Europe/Bucharest',
    publisherName: 'Test Transit',
    stops: createStops(stopIds, stops),
    routes: lineNames.map(createRoute),
    services: trips.map(createService),
    shapes: trips.map(trip => trip.shape ?? []),
    trips: trips.map((trip, index) => ({
      id: trip.id ?? `trip-${index}`,
      routeIndex: lineNames.indexOf(trip.line ?? '1'),
      serviceIndex: index,
      shapeIndex: trip.shape ? index : NO_INDEX,
      headsign: trip.headsign ?? 'Terminus',
      stopTimes: createStopTimes(stopIds, trip),
    })),
    transfers: transfers.map(({ from, to, ...rule }) => ({
      fromStopIndex: stopIds.indexOf(from),
      toStopIndex: stopIds.indexOf(to),
      fromRouteIndex: NO_INDEX,
      toRouteIndex: NO_INDEX,
      type: 'minimum_time',
      minTransferSeconds: null,
      ...rule,
    })),
  });
}

/** Stores `timetable` as an import does, and loads it into the server at once. */
export async function publishTimetable(
  context: Pick<AppContext, 'database' | 'timetableStore'>,
  timetable: Timetable
): Promise<void> {
  await publishDataset(context.database, TIMETABLE_DATASET, timetable);
  await context.timetableStore.refreshValue();
}
