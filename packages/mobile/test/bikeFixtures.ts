import type { BikeRide, BikeStation } from '../src/services/generated';
import { createId, NOW } from './fixtures';
import type { MockApi } from './mockApi';

const TARIFF = { unlockFeeMinor: 200, ratePerMinuteMinor: 20 };

/** By default it stands 30 m from the test phone. */
export function createStation(overrides?: Partial<BikeStation>): BikeStation {
  return {
    stationId: 'theatre',
    name: 'Teatrul Dramatic',
    lat: 45.643,
    lon: 25.5887,
    capacity: 15,
    bikesAvailable: 7,
    docksAvailable: 8,
    isRenting: true,
    isReturning: true,
    lastReported: NOW,
    ...overrides,
  };
}

/** It stands 590 m from the test phone. */
export const MARKET_STATION = createStation({
  stationId: 'market',
  name: 'Piața Star',
  lat: 45.648,
  bikesAvailable: 12,
  docksAvailable: 3,
});

export function createUnlockingRide(overrides?: Partial<BikeRide>): BikeRide {
  return {
    id: createId(60),
    bikeId: '1042',
    status: 'unlocking',
    failureReason: null,
    lateUnlockState: null,
    startStationId: 'theatre',
    startStationName: 'Teatrul Dramatic',
    endStationId: null,
    endStationName: null,
    tariff: TARIFF,
    requestedAt: NOW,
    unlockDeadline: '2027-01-11T07:41:20.000Z',
    startedAt: null,
    endedAt: null,
    costMinor: null,
    paymentStatus: null,
    orderId: null,
    ...overrides,
  };
}

export function createFailedRide(overrides?: Partial<BikeRide>): BikeRide {
  return createUnlockingRide({
    status: 'failed',
    failureReason: 'timeout',
    ...overrides,
  });
}

/** It started 12 min 34 s before `NOW`. */
export function createRunningRide(overrides?: Partial<BikeRide>): BikeRide {
  return createUnlockingRide({
    status: 'riding',
    requestedAt: '2027-01-11T07:28:25.000Z',
    unlockDeadline: '2027-01-11T07:28:45.000Z',
    startedAt: '2027-01-11T07:28:26.000Z',
    ...overrides,
  });
}

export function createEndedRide(overrides?: Partial<BikeRide>): BikeRide {
  return createRunningRide({
    status: 'ended',
    endStationId: 'market',
    endStationName: 'Piața Star',
    endedAt: NOW,
    costMinor: 460,
    paymentStatus: 'paid',
    orderId: createId(61),
    ...overrides,
  });
}

export function serveStations(
  api: MockApi,
  items = [MARKET_STATION, createStation()]
) {
  api.setResponse('GET /bikes/stations', {
    items,
    tariff: TARIFF,
    qrCodePrefix: 'drumo://bikes/',
  });
}

/** Makes `ride` the rider's latest ride. */
export function serveRide(api: MockApi, ride: BikeRide | null) {
  const unpaidRide = ride?.paymentStatus === 'unpaid' ? ride : null;
  api.setResponse('GET /bikes/rides/current', { latestRide: ride, unpaidRide });
  if (ride) api.setResponse(`GET /bikes/rides/${ride.id}`, ride);
}
