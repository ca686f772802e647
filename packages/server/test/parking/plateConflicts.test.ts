import { expect } from 'vitest';
import {
  addCard,
  deliverWebhooks,
  reconcilePayments,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { advanceMinutes, createDriver } from './support.js';

it('refuses a plate that another account has parked, and reveals nothing else', async ({
  server,
  driver,
}) => {
  await driver.startSession();
  const otherDriver = await createDriver(server, 'bv 12 abc');

  const response = await otherDriver.requestSession();

  expect(response.json()).toEqual({
    title: 'Conflict',
    status: 409,
    code: 'parking_session_exists',
    detail: 'This vehicle already has a session',
  });
});

it('reserves the plate from the moment that payment starts', async ({
  driver,
}) => {
  await driver.requestSession();

  const response = await driver.requestSession();

  expect(response.json().code).toBe('parking_session_exists');
});

it('makes one session and one charge of 20 concurrent starts for one plate', async ({
  server,
  startServer,
  driver,
}) => {
  const replica = await startServer();
  const drivers = [
    driver,
    await createDriver(server),
    await createDriver(replica),
    await createDriver(replica),
  ];

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      drivers[index % 4].requestSession()
    )
  );
  await deliverWebhooks(server);

  const sessions = await server.database
    .selectFrom('parkingSessions')
    .select('status')
    .execute();
  expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(
    19
  );
  expect(sessions).toEqual([{ status: 'active' }]);
  expect(server.paymentGateway.listCharges()).toHaveLength(1);
});

it('frees the plate when the card is declined', async ({ server, driver }) => {
  const paymentMethodId = await addCard(server, driver, 'decline');
  await driver.requestSession({ paymentMethodId });

  expect((await driver.requestSession()).statusCode).toBe(201);
});

it('frees the plate when the rider dismisses the challenge', async ({
  server,
  driver,
}) => {
  const paymentMethodId = await addCard(server, driver, 'challenge');
  const { order } = (await driver.requestSession({ paymentMethodId })).json();

  await driver.post(`/orders/${order.id}/cancel`);

  expect((await driver.requestSession()).statusCode).toBe(201);
});

it('frees the plate when the challenge is abandoned', async ({
  server,
  driver,
}) => {
  const paymentMethodId = await addCard(server, driver, 'challenge');
  await driver.requestSession({ paymentMethodId });

  advanceMinutes(server, 10);
  await reconcilePayments(server);

  expect((await driver.requestSession()).statusCode).toBe(201);
});

it('frees the plate at the instant that the session ends', async ({
  server,
  driver,
}) => {
  await driver.startSession();

  advanceMinutes(server, 45);

  expect((await driver.requestSession()).statusCode).toBe(201);
});
