import { expect } from 'vitest';
import { calculateStopAmount } from '../../src/services/parking/pricing.js';
import { deliverWebhooks, settlePayments } from '../support/payments.js';
import { it } from './fixtures.js';
import { advanceMinutes } from './support.js';

// Zone B1 costs 10 bani a minute.
const B1_45_MINUTES = { zoneCode: 'B1', expectedAmountMinor: 450 };
const B1_30_MINUTES = { expectedAmountMinor: 300 };

it.each([
  { elapsedSeconds: 0, expected: 14 },
  { elapsedSeconds: 60, expected: 14 },
  { elapsedSeconds: 61, expected: 27 },
  { elapsedSeconds: 900, expected: 200 },
  { elapsedSeconds: 3600, expected: 600 },
])(
  'bills $expected of 600 bani after $elapsedSeconds s at 200 a step',
  ({ elapsedSeconds, expected }) => {
    expect(calculateStopAmount(elapsedSeconds * 1000, 200, 600)).toBe(expected);
  }
);

it('ends the session and bills the started minutes', async ({
  server,
  driver,
}) => {
  const sessionId = await driver.startSession(B1_45_MINUTES);
  advanceMinutes(server, 12.5);

  const response = await driver.stopSession(sessionId);

  expect(response.json()).toMatchObject({
    status: 'ended',
    endAt: '2027-01-11T07:12:30.000Z',
    amountMinor: 130,
  });
});

it('refunds the newest order first', async ({ server, driver }) => {
  const sessionId = await driver.startSession(B1_45_MINUTES);
  await driver.requestExtension(sessionId, B1_30_MINUTES);
  await deliverWebhooks(server);
  advanceMinutes(server, 40);

  const response = await driver.stopSession(sessionId);

  expect(response.json().payments).toMatchObject([
    { amountMinor: 450, refundedMinor: 50 },
    { amountMinor: 300, refundedMinor: 300 },
  ]);
});

it('refunds once for concurrent stops', async ({ server, driver }) => {
  const sessionId = await driver.startSession(B1_45_MINUTES);
  advanceMinutes(server, 10);

  const responses = await Promise.all(
    Array.from({ length: 3 }, () => driver.stopSession(sessionId))
  );
  await settlePayments(server);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([
    200, 200, 200,
  ]);
  expect(server.paymentGateway.getBalanceMinor()).toBe(100);
});

it('loses no money on a stop during a pending extension', async ({
  server,
  driver,
}) => {
  const sessionId = await driver.startSession(B1_45_MINUTES);
  advanceMinutes(server, 10);
  await driver.requestExtension(sessionId, B1_30_MINUTES);

  await driver.stopSession(sessionId);
  await settlePayments(server);

  expect(server.paymentGateway.listCharges()).toHaveLength(2);
  expect(server.paymentGateway.getBalanceMinor()).toBe(100);
});

it('frees the plate', async ({ driver }) => {
  await driver.stopSession(await driver.startSession(B1_45_MINUTES));

  expect((await driver.requestSession()).statusCode).toBe(201);
});

it('refuses to stop in a prepaid zone', async ({ driver }) => {
  const response = await driver.stopSession(await driver.startSession());

  expect(response.json().code).toBe('parking_stop_unavailable');
});

it('refuses to stop a session that is not paid yet', async ({ driver }) => {
  const { id } = (await driver.requestSession(B1_45_MINUTES)).json();

  const response = await driver.stopSession(id);

  expect(response.json().code).toBe('parking_session_not_active');
});
