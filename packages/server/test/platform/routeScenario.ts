// One rider calls every API route with valid input. The bad-input test mutates
// these requests, and the route benchmark times them.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS, DAY_MS } from '../../src/helpers/time.js';
import { buildWebhook } from '../gateway/webhookQueue.js';
import { BIKE_CALLBACK_API_KEY } from '../support/bikeDependencies.js';
import { BIKE_ID } from '../support/bikes.js';
import type { BikeSimulator } from '../support/bikeSimulator.js';
import { INSPECTION_API_KEY } from '../support/environment.js';
import { addCard, settlePayments } from '../support/payments.js';
import { receiveLinkToken, RIDER_PASSWORD } from '../support/riders.js';
import type { TestServer } from '../support/testServer.js';
import type { RouteRecorder } from './routeRecorder.js';

const TOWN_CENTRE = { lat: '45.86', lon: '24.96' };
const INSPECTOR_HEADERS = { 'x-api-key': INSPECTION_API_KEY };

interface Scenario extends RouteRecorder {
  server: TestServer;
  operator: BikeSimulator;
}

interface Resource {
  id: string;
}

interface List<Item> {
  items: [Item];
}

interface Session {
  accessToken: string;
  refreshToken: string;
  user: Resource & { email: string };
}

async function callCityRoutes({ callRoute }: Scenario) {
  for (const path of [
    '/health/live',
    '/health/ready',
    '/city',
    '/products',
    '/vat-rates',
    '/inspection/keys',
    '/bikes/stations',
    '/parking/zones',
  ]) {
    await callRoute(`GET ${path}`);
  }
  const { items } = await callRoute<List<Resource>>('GET /stops', {
    query: TOWN_CENTRE,
  });
  const stop = { stopId: items[0].id };
  await callRoute('GET /departures', { query: stop });
  await callRoute('POST /favourite-stops', { body: stop });
  await callRoute('GET /favourite-stops');
  await callRoute('DELETE /favourite-stops', { query: stop });
  await callRoute('GET /geocoding/search', {
    query: { ...TOWN_CENTRE, query: 'gara' },
  });
  await callRoute('GET /geocoding/reverse', { query: TOWN_CENTRE });
  await callRoute('GET /parking/zone-detection', { query: TOWN_CENTRE });
  await callRoute('GET /parking/zones/{code}', { params: { code: 'B1' } });
  await callRoute('GET /journeys', {
    query: {
      fromLat: TOWN_CENTRE.lat,
      fromLon: TOWN_CENTRE.lon,
      toLat: '45.87',
      toLon: '24.97',
    },
  });
}

async function callSignUpRoutes({
  callRoute,
  setAccessToken,
  server,
}: Scenario) {
  const email = `${randomUUID()}@example.com`;
  const currentPassword = RIDER_PASSWORD;
  const { accessToken, refreshToken, user } = await callRoute<Session>(
    'POST /auth/sign-up',
    {
      body: {
        name: 'Ana Pop',
        email,
        password: RIDER_PASSWORD,
        acceptsTerms: true,
      },
    }
  );
  setAccessToken(accessToken);
  await callRoute('POST /auth/refresh', { body: { refreshToken } });
  await callRoute('POST /me/email/resend');
  await callRoute('POST /me/email/confirm', {
    body: { token: await receiveLinkToken(server, email) },
  });
  await callRoute('POST /me/email', {
    body: { email: `new-${email}`, currentPassword },
  });
  await callRoute('PUT /me/password', {
    body: { newPassword: RIDER_PASSWORD, currentPassword },
  });
  await callRoute('PATCH /me', { body: { theme: 'dark' } });
  await callRoute('GET /me');
  return user;
}

async function callTicketRoutes(
  { callRoute, server }: Scenario,
  paymentMethodId: string
) {
  const idempotencyKey = randomUUID();
  const order = await callRoute<Resource>('POST /orders', {
    headers: { 'idempotency-key': idempotencyKey },
    body: {
      productId: 'timed-60',
      quantity: 1,
      paymentMethodId,
      expectedAmountMinor: 400,
    },
  });
  await settlePayments(server);
  const params = { id: order.id };
  await callRoute('GET /orders');
  await callRoute('GET /orders/{id}', { params });
  await callRoute('GET /orders/by-key/{idempotencyKey}', {
    params: { idempotencyKey },
  });
  await callRoute('POST /orders/{id}/cancel', { params });
  await callRoute('GET /orders/{id}/receipt', { params });
  await callRoute('POST /orders/{id}/receipt/email', { params });

  await callRoute('GET /tickets', { query: { segment: 'history' } });
  const { items } = await callRoute<List<Resource & { qrPayload: string }>>(
    'GET /tickets',
    { query: { segment: 'active' } }
  );
  const [{ id, qrPayload }] = items;
  await callRoute('GET /tickets/{id}', { params: { id } });
  await callRoute('POST /inspection/tickets', {
    headers: INSPECTOR_HEADERS,
    body: { qrPayload },
  });
}

async function callSubscriptionRoutes(
  { callRoute, server }: Scenario,
  paymentMethodId: string
) {
  const payment = { paymentMethodId, expectedAmountMinor: 8000 };
  await callRoute('POST /orders', {
    body: { ...payment, productId: 'pass-30', quantity: 1 },
  });
  await settlePayments(server);
  const { items } =
    await callRoute<List<Resource & { periodEnd: string }>>(
      'GET /subscriptions'
    );
  const [{ id, periodEnd }] = items;
  const params = { id };
  await callRoute('GET /subscriptions/{id}', { params });
  await callRoute('POST /subscriptions/{id}/cancel-renewal', { params });
  await callRoute('POST /subscriptions/{id}/resume-renewal', { params });
  await callRoute('POST /subscriptions/{id}/renew', {
    params,
    body: { ...payment, expectedPeriodEnd: periodEnd },
  });
}

async function callParkingRoutes(
  { callRoute, server }: Scenario,
  paymentMethodId: string
) {
  const plate = 'BV12ABC';
  const vehicle = await callRoute<Resource>('POST /vehicles', {
    body: { plate },
  });
  const body = {
    paymentMethodId,
    durationMinutes: 15,
    expectedAmountMinor: 150,
  };
  const { id } = await callRoute<Resource>('POST /parking/sessions', {
    body: { ...body, vehicleId: vehicle.id, zoneCode: 'B1' },
  });
  await settlePayments(server);
  await callRoute('POST /parking/sessions/{id}/extend', {
    params: { id },
    body,
  });
  await callRoute('GET /parking/sessions', { query: { segment: 'history' } });
  await callRoute('GET /parking/sessions/{id}', { params: { id } });
  await callRoute('GET /inspection/parking-sessions', {
    headers: INSPECTOR_HEADERS,
    query: { plate },
  });
  await callRoute('POST /parking/sessions/{id}/stop', { params: { id } });
  await callRoute('GET /vehicles');
  await callRoute('DELETE /vehicles/{id}', { params: { id: vehicle.id } });
}

/** The default card declines, so the ride ends unpaid and `paymentMethodId` pays for it. */
async function callRideRoutes(
  { callRoute, server, operator }: Scenario,
  paymentMethodId: string
) {
  const stationId = 'theatre';
  const { id } = await callRoute<Resource>('POST /bikes/rides', {
    body: {
      bikeId: BIKE_ID,
      stationId,
      expectedTariff: { unlockFeeMinor: 200, ratePerMinuteMinor: 20 },
    },
  });
  await server.runDueJobs();
  server.clock.advanceTime(10 * MINUTE_MS);
  await callRoute('GET /bikes/rides/current');
  await callRoute('POST /bikes/rides/{id}/end', {
    params: { id },
    body: { stationId },
  });
  await callRoute('POST /webhooks/bikes/legs/{legId}/events', {
    params: { legId: operator.getLastLeg(BIKE_ID).id },
    headers: { 'x-api-key': BIKE_CALLBACK_API_KEY },
    body: { event: 'FINISH', time: server.clock.getCurrentTime() },
  });
  await settlePayments(server);
  await callRoute('POST /bikes/rides/{id}/pay', {
    params: { id },
    body: { paymentMethodId, expectedAmountMinor: 400 },
  });
  await callRoute('GET /bikes/rides');
  await callRoute('GET /bikes/rides/{id}', { params: { id } });
}

async function callWebhookRoute({ callRoute, server }: Scenario) {
  for (const event of server.paymentGateway.takeEvents()) {
    await callRoute('POST /webhooks/payments', {
      headers: buildWebhook(event).headers,
      body: event,
    });
  }
}

async function callDeletionRoutes(
  { callRoute, setAccessToken, server }: Scenario,
  email: string
) {
  server.clock.advanceTime(DAY_MS);
  await callRoute('GET /me/deletion');
  await callRoute('POST /me/deletion');
  await callRoute('POST /auth/link', { body: { email } });
  const token = await receiveLinkToken(server, email);
  const { refreshToken } = await callRoute<Session>('POST /auth/link/verify', {
    body: { token },
  });
  await callRoute('POST /auth/sign-out', { body: { refreshToken } });
  const { accessToken } = await callRoute<Session>('POST /auth/sign-in', {
    body: { email, password: RIDER_PASSWORD },
  });
  setAccessToken(accessToken);
  await callRoute('DELETE /me/deletion');
}

/** `prepareRider` runs after sign-up, for example to give the rider a history. */
export async function runRouteScenario(
  scenario: Scenario,
  prepareRider?: (userId: string) => Promise<void>
) {
  const { callRoute, server } = scenario;
  const user = await callSignUpRoutes(scenario);
  await prepareRider?.(user.id);
  const paymentMethodId = await addCard(server, user, 'approve');
  const decliningCard = {
    params: { id: await addCard(server, user, 'decline') },
  };
  const setup = await callRoute<Resource>('POST /card-setups', {
    body: { language: 'en', theme: 'light' },
  });
  await callRoute('GET /card-setups/{id}', { params: { id: setup.id } });
  await callRoute('POST /payment-methods/{id}/default', decliningCard);
  await callRoute('GET /payment-methods');

  await callCityRoutes(scenario);
  await callTicketRoutes(scenario, paymentMethodId);
  await callSubscriptionRoutes(scenario, paymentMethodId);
  await callParkingRoutes(scenario, paymentMethodId);
  await callRideRoutes(scenario, paymentMethodId);
  await callWebhookRoute(scenario);
  await callRoute('DELETE /payment-methods/{id}', decliningCard);
  await callDeletionRoutes(scenario, user.email);
}
