import { expect } from 'vitest';
import {
  addCard,
  completeChallenge,
  deliverWebhooks,
  settlePayments,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { advanceMinutes, publishZones } from './support.js';
import { createFeature } from './zoneFixtures.js';

it('moves the end once the extension is paid', async ({ server, driver }) => {
  const sessionId = await driver.startSession();
  advanceMinutes(server, 40);

  await driver.requestExtension(sessionId);
  await deliverWebhooks(server);

  expect(await driver.readSession(sessionId)).toMatchObject({
    endAt: '2027-01-11T08:15:00.000Z',
    amountMinor: 1000,
    extensionLimit: { minutes: 45, reason: 'zone_maximum' },
  });
});

it('refuses an extension at the zone maximum', async ({ driver }) => {
  const sessionId = await driver.startSession({
    durationMinutes: 120,
    expectedAmountMinor: 1600,
  });

  const response = await driver.requestExtension(sessionId);

  expect(response.json().code).toBe('parking_maximum_reached');
});

it('keeps concurrent extensions within the maximum', async ({
  server,
  driver,
}) => {
  const sessionId = await driver.startSession();

  await Promise.all(
    Array.from({ length: 10 }, () => driver.requestExtension(sessionId))
  );
  await settlePayments(server);

  expect((await driver.readSession(sessionId)).endAt).toBe(
    '2027-01-11T08:45:00.000Z'
  );
  expect(server.paymentGateway.getBalanceMinor()).toBe(1400);
});

it('offers steps up to the first that reaches the end of paid hours', async ({
  server,
  driver,
}) => {
  await publishZones(server, [createFeature({ activeHours: '08:00-10:05' })]);

  const session = await driver.readSession(await driver.startSession());

  expect(session.extensionLimit).toEqual({ minutes: 30, reason: 'paid_hours' });
});

it('refuses to extend a session that reaches the end of paid hours', async ({
  server,
  driver,
}) => {
  await publishZones(server, [createFeature({ activeHours: '08:00-09:40' })]);
  const sessionId = await driver.startSession();

  const response = await driver.requestExtension(sessionId);

  expect(response.json().code).toBe('parking_beyond_paid_hours');
});

it('leaves the session as it was when the card is declined', async ({
  server,
  driver,
}) => {
  const sessionId = await driver.startSession();
  const paymentMethodId = await addCard(server, driver, 'decline');

  const response = await driver.requestExtension(sessionId, {
    paymentMethodId,
  });

  expect(response.json()).toMatchObject({
    order: { status: 'failed' },
    status: 'active',
    endAt: '2027-01-11T07:45:00.000Z',
    amountMinor: 600,
    extensionLimit: { minutes: 75 },
  });
});

it('refunds an extension that is paid after the session ended', async ({
  server,
  driver,
}) => {
  const sessionId = await driver.startSession();
  const paymentMethodId = await addCard(server, driver, 'challenge');
  advanceMinutes(server, 44);
  const response = await driver.requestExtension(sessionId, {
    paymentMethodId,
  });
  advanceMinutes(server, 2);

  await completeChallenge(server, response.json().order, 'passed');
  await settlePayments(server);

  expect(server.paymentGateway.listCharges()).toHaveLength(2);
  expect(server.paymentGateway.getBalanceMinor()).toBe(600);
});

it('refuses to extend an ended session', async ({ server, driver }) => {
  const sessionId = await driver.startSession();
  advanceMinutes(server, 45);

  const response = await driver.requestExtension(sessionId);

  expect(response.json().code).toBe('parking_session_not_active');
});

it('keeps the tariff that the session started with', async ({
  server,
  driver,
}) => {
  const sessionId = await driver.startSession();
  await publishZones(server, [
    createFeature({ ratePer15MinMinor: 900, maxMinutes: 45 }),
  ]);

  const response = await driver.requestExtension(sessionId);

  expect(response.json().order.amountMinor).toBe(400);
});
