import { expect } from 'vitest';
import {
  createIdempotencyHeaders,
  deliverWebhooks,
  settlePayments,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { advanceMinutes, publishZones } from './support.js';
import { createFeature } from './zoneFixtures.js';

it('keeps a session pending until its payment is confirmed', async ({
  driver,
}) => {
  const response = await driver.requestSession({ zoneCode: 'a1' });

  expect(response.json()).toMatchObject({
    status: 'pending',
    plate: 'BV12ABC',
    zoneCode: 'A1',
    amountMinor: 600,
    order: { type: 'parking', status: 'created', amountMinor: 600 },
  });
});

it('counts the duration from the confirmation', async ({ server, driver }) => {
  const { id } = (await driver.requestSession()).json();
  advanceMinutes(server, 2);

  await deliverWebhooks(server);

  expect(await driver.readSession(id)).toMatchObject({
    status: 'active',
    startAt: '2027-01-11T07:02:00.000Z',
    endAt: '2027-01-11T07:47:00.000Z',
  });
});

it.for([
  [{ durationMinutes: 0 }, 'invalid_request'],
  [{ durationMinutes: 20 }, 'invalid_request'],
  [{ durationMinutes: 135 }, 'parking_maximum_reached'],
  [{ zoneCode: 'Z9' }, 'parking_zone_not_found'],
  [{ expectedAmountMinor: 450 }, 'price_changed'],
] as const)('refuses %j with %s', async ([overrides, code], { driver }) => {
  const response = await driver.requestSession(overrides);

  expect(response.json().code).toBe(code);
});

it.for([
  ['10:00-20:00', 'parking_free_now'],
  ['08:00-09:30', 'parking_beyond_paid_hours'],
])(
  'refuses 09:00 to 09:45 in the hours %s with %s',
  async ([activeHours, code], { server, driver }) => {
    await publishZones(server, [createFeature({ activeHours })]);

    const response = await driver.requestSession();

    expect(response.json().code).toBe(code);
  }
);

it('refunds a payment that is confirmed after paid hours ended', async ({
  server,
  driver,
}) => {
  await publishZones(server, [createFeature({ activeHours: '08:00-09:01' })]);
  await driver.requestSession({
    durationMinutes: 15,
    expectedAmountMinor: 200,
  });
  advanceMinutes(server, 2);

  await settlePayments(server);

  expect(server.paymentGateway.listCharges()).toHaveLength(1);
  expect(server.paymentGateway.getBalanceMinor()).toBe(0);
});

it('charges once for a repeated request', async ({ server, driver }) => {
  const headers = createIdempotencyHeaders();
  const body = {
    vehicleId: driver.vehicleId,
    zoneCode: 'A1',
    durationMinutes: 45,
    paymentMethodId: driver.paymentMethodId,
    expectedAmountMinor: 600,
  };
  const first = await driver.post('/parking/sessions', body, headers);

  const second = await driver.post('/parking/sessions', body, headers);

  expect(second.json().id).toBe(first.json().id);
  expect(server.paymentGateway.getBalanceMinor()).toBe(600);
});

it('parks several vehicles of one rider', async ({ driver }) => {
  const vehicle = await driver.post('/vehicles', { plate: 'B101XYZ' });
  await driver.startSession();
  await driver.startSession({ vehicleId: vehicle.json().id });

  const response = await driver.get('/parking/sessions?segment=active');

  expect(response.json().items).toMatchObject([
    { plate: 'B101XYZ' },
    { plate: 'BV12ABC' },
  ]);
});

it('names plate and zone only in the part of the order that is erased', async ({
  driver,
}) => {
  const { order } = (await driver.requestSession()).json();

  expect(order).toMatchObject({
    lines: [{ description: { en: 'Parking, 45 min', ro: 'Parcare, 45 min' } }],
    details: { en: 'BV12ABC · Zone A1, Centrul istoric' },
  });
});
