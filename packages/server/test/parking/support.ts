import type { z } from 'zod';
import { MINUTE_MS } from '../../src/helpers/time.js';
import type { sessionWithOrderSchema } from '../../src/routes/parking/schemas.js';
import { publishDataset } from '../../src/services/city/datasets.js';
import { parseZones } from '../../src/services/parking/importZones.js';
import { PARKING_ZONES_DATASET } from '../../src/services/parking/ParkingZone.js';
import {
  createIdempotencyHeaders,
  createPayingRider,
  deliverWebhooks,
} from '../support/payments.js';
import type { TestServer } from '../support/testServer.js';
import { createCollection, createFeature } from './zoneFixtures.js';

type Session = z.infer<typeof sessionWithOrderSchema>;

const DEFAULT_FEATURES = [
  createFeature({ code: 'A1' }),
  createFeature({
    code: 'B1',
    name: 'Piața Gării',
    ratePer15MinMinor: 150,
    maxMinutes: 240,
    billingMode: 'per_minute',
  }),
  createFeature({
    code: 'C1',
    name: 'Astra',
    activeHours: 'Mo-Fr 08:00-20:00; PH off',
  }),
];

export async function publishZones(
  server: TestServer,
  features = DEFAULT_FEATURES
): Promise<void> {
  const zones = parseZones(createCollection(features));
  await publishDataset(server.database, PARKING_ZONES_DATASET, zones);
  await server.context.parkingZoneStore.refreshValue();
}

export function advanceMinutes(server: TestServer, minutes: number): void {
  server.clock.advanceTime(minutes * MINUTE_MS);
}

/** Returns a rider with an approving card and a vehicle. */
export async function createDriver(server: TestServer, plate = 'BV12ABC') {
  const rider = await createPayingRider(server, 'approve');
  const vehicle = await rider.post('/vehicles', { plate });
  const vehicleId = vehicle.json<{ id: string }>().id;

  function postPayment(url: string, body: object) {
    return rider.post(
      url,
      { paymentMethodId: rider.paymentMethodId, ...body },
      createIdempotencyHeaders()
    );
  }

  /** Orders 45 minutes in A1 by default. The webhook is not delivered yet. */
  function requestSession(overrides: object = {}) {
    return postPayment('/parking/sessions', {
      vehicleId,
      zoneCode: 'A1',
      durationMinutes: 45,
      expectedAmountMinor: 600,
      ...overrides,
    });
  }

  return {
    ...rider,
    vehicleId,
    requestSession,
    /** Returns the id of a paid session. */
    async startSession(overrides: object = {}) {
      const response = await requestSession(overrides);
      if (response.statusCode !== 201) {
        throw new Error(`Start failed with response ${response.body}`);
      }
      await deliverWebhooks(server);
      return response.json<Session>().id;
    },
    /** Orders 30 minutes at A1's rate by default. */
    requestExtension: (sessionId: string, overrides: object = {}) =>
      postPayment(`/parking/sessions/${sessionId}/extend`, {
        durationMinutes: 30,
        expectedAmountMinor: 400,
        ...overrides,
      }),
    stopSession: (sessionId: string) =>
      rider.post(`/parking/sessions/${sessionId}/stop`),
    async readSession(sessionId: string) {
      const response = await rider.get(`/parking/sessions/${sessionId}`);
      return response.json<Session>();
    },
  };
}

export type Driver = Awaited<ReturnType<typeof createDriver>>;
