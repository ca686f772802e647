import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/helpers/time.js';
import { sendWebhook } from '../gateway/webhookQueue.js';
import {
  addCard,
  completeChallenge,
  purchaseProduct,
  reconcilePayments,
} from '../support/payments.js';
import { it as baseIt } from './fixtures.js';
import { fetchOrder, listItems } from './salesHelpers.js';

const it = baseIt.extend({
  order: async ({ server, payer }, provideFixture) => {
    const paymentMethodId = await addCard(server, payer, 'challenge');
    const response = await purchaseProduct(payer, { paymentMethodId });
    await provideFixture(response.json());
  },
});

describe('a payment challenge', () => {
  it('is offered on the open order', ({ order }) => {
    expect(order).toMatchObject({
      status: 'created',
      challengeUrl: expect.stringContaining('/challenges/'),
    });
  });

  it('pays the order when it is passed', async ({ server, payer, order }) => {
    await completeChallenge(server, order, 'passed');

    expect(await fetchOrder(payer, order)).toMatchObject({
      status: 'paid',
      challengeUrl: null,
    });
  });

  it('fails the order when it is failed', async ({ server, payer, order }) => {
    await completeChallenge(server, order, 'failed');

    expect(await fetchOrder(payer, order)).toMatchObject({
      status: 'failed',
      failureReason: 'authentication_failed',
    });
  });

  it('is not passed by a visit to the return URL', async ({
    server,
    payer,
    order,
  }) => {
    const page = await server.guest.get(
      '/payment-pages/return/en/light?status=succeeded'
    );

    expect(page.statusCode).toBe(200);
    expect((await fetchOrder(payer, order)).status).toBe('created');
  });

  it('stays open when an older processing event arrives', async ({
    server,
    payer,
    order,
  }) => {
    const [{ payment }] = server.paymentGateway.takeEvents();

    await sendWebhook(server.url, {
      type: 'payment',
      payment: { ...payment, status: 'processing' },
    });

    expect((await fetchOrder(payer, order)).challengeUrl).toBe(
      order.challengeUrl
    );
  });

  it('releases the pending ticket when it is dismissed', async ({
    payer,
    order,
  }) => {
    const response = await payer.post(`/orders/${order.id}/cancel`);

    expect(response.json().failureReason).toBe('cancelled');
    expect(await listItems(payer, '/tickets')).toEqual([]);
  });

  it('cannot be passed after it is dismissed', async ({
    server,
    payer,
    order,
  }) => {
    await payer.post(`/orders/${order.id}/cancel`);

    await completeChallenge(server, order, 'passed');

    expect(server.paymentGateway.listCharges()).toEqual([]);
  });

  it('pays the order when it is dismissed just after it was passed', async ({
    server,
    payer,
    order,
  }) => {
    server.paymentGateway.setMode('drop_webhooks');
    await completeChallenge(server, order, 'passed');

    const response = await payer.post(`/orders/${order.id}/cancel`);

    expect(response.json().status).toBe('paid');
  });

  it.for([
    { minutes: 9, status: 'created', failureReason: null },
    { minutes: 10, status: 'failed', failureReason: 'expired' },
  ])(
    'leaves the order $status when it is abandoned for $minutes minutes',
    async ({ minutes, ...expected }, { server, payer, order }) => {
      server.clock.advanceTime(minutes * MINUTE_MS);

      await reconcilePayments(server);

      expect(await fetchOrder(payer, order)).toMatchObject(expected);
    }
  );
});
