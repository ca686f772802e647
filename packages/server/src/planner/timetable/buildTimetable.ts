// Packs trips and shapes, given as objects, into the timetable's columns.
import type { Coordinates } from '../geometry/distance.js';
import { calculateOffsets } from '../groupIndexes.js';
import type {
  Service,
  ShapeColumns,
  StopTimeColumns,
  Timetable,
  TripColumns,
} from './Timetable.js';

export interface StopTimeInput {
  stopIndex: number;
  sequence: number;
  arrivalSeconds: number;
  departureSeconds: number;
  /** Overrides the trip's headsign unless it is empty. */
  headsign: string;
  canBoard: boolean;
  canAlight: boolean;
}

export interface TripInput {
  id: string;
  routeIndex: number;
  serviceIndex: number;
  shapeIndex: number;
  headsign: string;
  /** At least two, in calling order. */
  stopTimes: StopTimeInput[];
}

type TimetableInput = Pick<
  Timetable,
  'timeZone' | 'publisherName' | 'stops' | 'routes' | 'services' | 'transfers'
> & { trips: TripInput[]; shapes: Coordinates[][] };

function packTrips(trips: TripInput[]): TripColumns {
  return {
    ids: trips.map(trip => trip.id),
    routeIndexes: Int32Array.from(trips, trip => trip.routeIndex),
    serviceIndexes: Int32Array.from(trips, trip => trip.serviceIndex),
    shapeIndexes: Int32Array.from(trips, trip => trip.shapeIndex),
    stopTimeOffsets: calculateOffsets(trips.map(trip => trip.stopTimes.length)),
  };
}

function allocateStopTimes(count: number): StopTimeColumns {
  return {
    stopIndexes: new Int32Array(count),
    arrivalSeconds: new Int32Array(count),
    departureSeconds: new Int32Array(count),
    sequences: new Uint32Array(count),
    headsignIndexes: new Int32Array(count),
    canBoard: new Uint8Array(count),
    canAlight: new Uint8Array(count),
  };
}

function packStopTimes(trips: TripInput[], offsets: Int32Array) {
  const columns = allocateStopTimes(offsets[trips.length]!);
  const headsignIndexes = new Map<string, number>();

  trips.forEach((trip, tripIndex) => {
    const lastPosition = trip.stopTimes.length - 1;
    trip.stopTimes.forEach((stopTime, position) => {
      const index = offsets[tripIndex]! + position;
      const headsign = stopTime.headsign || trip.headsign;
      if (!headsignIndexes.has(headsign)) {
        headsignIndexes.set(headsign, headsignIndexes.size);
      }
      columns.stopIndexes[index] = stopTime.stopIndex;
      columns.arrivalSeconds[index] = stopTime.arrivalSeconds;
      columns.departureSeconds[index] = stopTime.departureSeconds;
      columns.sequences[index] = stopTime.sequence;
      columns.headsignIndexes[index] = headsignIndexes.get(headsign)!;
      columns.canBoard[index] = Number(
        stopTime.canBoard && position < lastPosition
      );
      columns.canAlight[index] = Number(stopTime.canAlight && position > 0);
    });
  });
  return { stopTimes: columns, headsigns: [...headsignIndexes.keys()] };
}

function packShapes(shapes: Coordinates[][]): ShapeColumns {
  const pointOffsets = calculateOffsets(shapes.map(points => points.length));
  const lats = new Float64Array(pointOffsets[shapes.length]!);
  const lons = new Float64Array(lats.length);
  shapes.forEach((points, shapeIndex) => {
    points.forEach((point, position) => {
      lats[pointOffsets[shapeIndex]! + position] = point.lat;
      lons[pointOffsets[shapeIndex]! + position] = point.lon;
    });
  });
  return { pointOffsets, lats, lons };
}

function listBoundaryDays(service: Service): number[] {
  const addedDays = [...service.exceptions]
    .filter(([, isActive]) => isActive)
    .map(([serviceDay]) => serviceDay);
  return service.weekdays.includes(true)
    ? [service.startDay, service.endDay, ...addedDays]
    : addedDays;
}

/** Without any service day, the first day is Infinity and the last is -Infinity. */
function findServicePeriod(services: Service[], trips: TripColumns) {
  const days = [...new Set(trips.serviceIndexes)].flatMap(serviceIndex =>
    listBoundaryDays(services[serviceIndex]!)
  );
  return {
    firstServiceDay: days.reduce((min, day) => Math.min(min, day), Infinity),
    lastServiceDay: days.reduce((max, day) => Math.max(max, day), -Infinity),
  };
}

export function buildTimetable(input: TimetableInput): Timetable {
  const trips = packTrips(input.trips);
  return {
    ...input,
    ...findServicePeriod(input.services, trips),
    ...packStopTimes(input.trips, trips.stopTimeOffsets),
    trips,
    shapes: packShapes(input.shapes),
  };
}
