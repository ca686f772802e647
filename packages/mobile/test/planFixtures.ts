import { encode } from '@mapbox/polyline';
import type {
  BikeLeg,
  BusLeg,
  Coordinates,
  Journey,
  Place,
  WalkLeg,
} from '../src/services/generated';

export const RIDER_POSITION = { lat: 45.6427, lon: 25.5887 };
export const STATION_POSITION = { lat: 45.6612, lon: 25.6135 };
const FIRST_STOP_POSITION = { lat: 45.6456, lon: 25.5889 };
const LAST_STOP_POSITION = { lat: 45.6605, lon: 25.6125 };

/** Returns the instant of a city time on the day of `NOW`. */
export function toInstant(cityTime: string): string {
  return new Date(`2027-01-11T${cityTime}:00+02:00`).toISOString();
}

export function createPlace(overrides?: Partial<Place>): Place {
  return {
    name: 'Gara Brașov',
    category: 'train_station',
    description: 'Bulevardul Gării 1A',
    ...STATION_POSITION,
    ...overrides,
  };
}

function createPath(from: Coordinates, to: Coordinates) {
  const geometry = encode([from, to].map(({ lat, lon }) => [lat, lon]));
  return { from, to, geometry };
}

export function createWalkLeg(overrides?: Partial<WalkLeg>): WalkLeg {
  return {
    ...createPath(RIDER_POSITION, FIRST_STOP_POSITION),
    mode: 'walk',
    fromName: null,
    toName: 'Livada Poștei',
    start: toInstant('09:48'),
    end: toInstant('09:54'),
    distanceMetres: 420,
    isEstimated: false,
    steps: [
      {
        maneuver: 'depart',
        heading: 'north',
        streetName: 'Strada Mureșenilor',
        wayKind: 'street',
        distanceMetres: 380,
      },
      {
        maneuver: 'left',
        heading: 'west',
        streetName: null,
        wayKind: 'path',
        distanceMetres: 40,
      },
    ],
    ...overrides,
  };
}

export function createBusLeg(overrides?: Partial<BusLeg>): BusLeg {
  return {
    ...createPath(FIRST_STOP_POSITION, LAST_STOP_POSITION),
    mode: 'bus',
    fromName: 'Livada Poștei',
    toName: 'Terminal Gară',
    start: toInstant('09:54'),
    end: toInstant('10:06'),
    distanceMetres: 3100,
    line: {
      name: '4',
      vehicleType: 'bus',
      colour: '#7DA0C4',
      textColour: null,
    },
    direction: 'Terminal Gară',
    fromStopId: 'livada',
    toStopId: 'gara',
    realtime: true,
    delaySec: 0,
    intermediateStops: [
      {
        stopId: 'patria',
        name: 'Patria',
        lat: 45.648,
        lon: 25.605,
        time: toInstant('09:59'),
      },
    ],
    ...overrides,
  };
}

export function createBikeLeg(): BikeLeg {
  return {
    ...createWalkLeg({ fromName: 'Piața Sfatului', end: toInstant('10:02') }),
    mode: 'bike',
    fromStationId: 'sfatului',
    toStationId: 'gara',
    bikesAvailable: 7,
    docksAvailable: 3,
  };
}

export function createJourney(overrides?: Partial<Journey>): Journey {
  return {
    id: 'bus-4',
    durationSec: 18 * 60,
    departure: toInstant('09:48'),
    arrival: toInstant('10:06'),
    walkingMetres: 420,
    transferCount: 0,
    legs: [createWalkLeg(), createBusLeg()],
    fareZones: ['urban'],
    suggestedTicket: {
      productId: 'timed-60',
      priceMinor: 400,
      earliestPurchase: toInstant('09:06'),
    },
    bikeCostMinor: null,
    ...overrides,
  };
}
