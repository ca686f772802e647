// `it` with a server that talks to the bike simulator, and steps of a ride.
import type { z } from 'zod';
import { MINUTE_MS } from '../../src/helpers/time.js';
import type { bikeRideSchema } from '../../src/routes/bikes/schemas.js';
import { BIKE_CALLBACK_API_KEY } from './bikeDependencies.js';
import {
  BIKE_ID,
  refreshStations,
  startBikeSimulator,
  type BikeSimulator,
} from './bikeSimulator.js';
import { it as baseIt } from './fixtures.js';
import {
  createIdempotencyHeaders,
  createPayingRider,
  settlePayments,
} from './payments.js';
import type { TestRider } from './riders.js';
import type { TestServer, TestServerOptions } from './testServer.js';

type Ride = z.infer<typeof bikeRideSchema>;

interface BikeFixtures {
  operator: BikeSimulator;
  /** Starts a replica that has loaded the simulator's stations. */
  startBikeServer: (options?: TestServerOptions) => Promise<TestServer>;
  server: TestServer;
  rider: Awaited<ReturnType<typeof createPayingRider>>;
}

export const it = baseIt.extend<BikeFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  operator: async ({}, provideFixture) => {
    const operator = await startBikeSimulator();
    await provideFixture(operator);
    await operator.stopSimulator();
  },
  startBikeServer: async ({ startServer, operator }, provideFixture) => {
    await provideFixture(async options => {
      const server = await startServer({
        ...options,
        clock: operator.clock,
        environment: { ...operator.environment, ...options?.environment },
      });
      await refreshStations(server);
      return server;
    });
  },
  server: async ({ startBikeServer }, provideFixture) => {
    await provideFixture(await startBikeServer());
  },
  rider: async ({ server }, provideFixture) => {
    await provideFixture(await createPayingRider(server, 'approve'));
  },
});

export function requestUnlock(
  rider: TestRider,
  overrides: object = {},
  headers = createIdempotencyHeaders()
) {
  const body = {
    bikeId: BIKE_ID,
    stationId: 'theatre',
    expectedTariff: { unlockFeeMinor: 200, ratePerMinuteMinor: 20 },
    ...overrides,
  };
  return rider.post('/bikes/rides', body, headers);
}

export async function getLatestRide(rider: TestRider): Promise<Ride> {
  const response = await rider.get('/bikes/rides/current');
  return response.json<{ latestRide: Ride }>().latestRide;
}

/** Requests an unlock and lets the operator answer. */
export async function unlockBike(server: TestServer, rider: TestRider) {
  await requestUnlock(rider);
  await server.runDueJobs();
  return getLatestRide(rider);
}

export function requestRideEnd(
  rider: TestRider,
  ride: Ride,
  stationId = 'market'
) {
  return rider.post(`/bikes/rides/${ride.id}/end`, { stationId });
}

/** Rides for ten minutes, which costs 4.00 RON, and lets the charge settle. */
export async function completeRide(server: TestServer, rider: TestRider) {
  const ride = await unlockBike(server, rider);
  server.clock.advanceTime(10 * MINUTE_MS);
  await requestRideEnd(rider, ride);
  await settlePayments(server);
  return getLatestRide(rider);
}

/** Posts a callback about the last booking of `BIKE_ID`. */
export function sendLegEvent(
  server: TestServer,
  operator: BikeSimulator,
  legEvent: { event: string; time?: string; asset?: object },
  apiKey = BIKE_CALLBACK_API_KEY
) {
  return server.guest.post(
    `/webhooks/bikes/legs/${operator.getLastLeg(BIKE_ID).id}/events`,
    { time: server.clock.getCurrentTime(), ...legEvent },
    { 'x-api-key': apiKey }
  );
}
