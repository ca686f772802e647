import { expect } from 'vitest';
import { refundOrder } from '../../src/services/fulfilment/refundOrder.js';
import { deliverWebhooks } from '../support/payments.js';
import type { TestServer } from '../support/testServer.js';
import { it } from './fixtures.js';

function refundAsOperator(
  server: TestServer,
  reference: string,
  amountMinor?: number
) {
  const now = server.clock.getCurrentTime();
  return refundOrder(server.database, { reference, amountMinor, now });
}

it('ends a session whose only order is refunded', async ({
  server,
  driver,
}) => {
  const { id, orderIds } = await driver.readSession(
    await driver.startSession()
  );

  await refundAsOperator(server, orderIds[0]);

  expect((await driver.readSession(id)).status).toBe('ended');
});

it('takes the minutes of a refunded extension off the session', async ({
  server,
  driver,
}) => {
  const sessionId = await driver.startSession();
  const { order } = (await driver.requestExtension(sessionId)).json();
  await deliverWebhooks(server);

  await refundAsOperator(server, order.id);

  expect((await driver.readSession(sessionId)).endAt).toBe(
    '2027-01-11T07:45:00.000Z'
  );
});

it('keeps the time after a partial refund', async ({ server, driver }) => {
  const { id, orderIds } = await driver.readSession(
    await driver.startSession()
  );

  await refundAsOperator(server, orderIds[0], 100);

  expect(await driver.readSession(id)).toMatchObject({
    endAt: '2027-01-11T07:45:00.000Z',
    amountMinor: 500,
  });
});
