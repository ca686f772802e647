import { describe, expect } from 'vitest';
import { createHttpClient } from '../support/httpClient.js';
import {
  completePurchase,
  createPayingRider,
  deliverWebhooks,
  MONTHLY_PASS,
  purchaseProduct,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { listItems, updateProduct } from './salesHelpers.js';

const idempotencyKey = 'first-attempt';

describe('Idempotency-Key', () => {
  it.for([
    ['a ticket', {}],
    ['a subscription', MONTHLY_PASS],
  ])(
    'gives one order and one charge for 50 concurrent requests for %s over two instances',
    async ([, purchase], { server, payer, startServer }) => {
      const secondServer = await startServer({ clock: server.clock });
      const clients = [
        payer,
        { ...payer, ...createHttpClient(secondServer.app, payer.headers) },
      ];

      const responses = await Promise.all(
        Array.from({ length: 50 }, (_, index) =>
          purchaseProduct(clients[index % 2], { ...purchase, idempotencyKey })
        )
      );
      await deliverWebhooks(secondServer);

      const orders = await listItems(payer, '/orders');
      expect(orders).toMatchObject([{ status: 'paid' }]);
      expect(responses.map(response => response.json().id)).toEqual(
        Array(50).fill(orders[0].id)
      );
      expect(server.paymentGateway.listCharges()).toHaveLength(1);
    }
  );

  it('charges once when the request is retried after a gateway timeout', async ({
    server,
    payer,
  }) => {
    server.paymentGateway.setMode('lose_responses');
    await purchaseProduct(payer, { idempotencyKey });
    server.paymentGateway.setMode('normal');

    await completePurchase(server, payer, { idempotencyKey });

    expect(server.paymentGateway.getBalanceMinor()).toBe(400);
    expect(await listItems(payer, '/tickets')).toMatchObject([
      { status: 'active' },
    ]);
  });

  it('replays the order after the price has changed', async ({
    server,
    payer,
  }) => {
    const order = await completePurchase(server, payer, { idempotencyKey });
    await updateProduct(server, 'timed-60', { priceMinor: 500 });

    const response = await purchaseProduct(payer, { idempotencyKey });

    expect(response.json()).toMatchObject({ id: order.id, status: 'paid' });
  });

  it('is refused with another body', async ({ payer }) => {
    await purchaseProduct(payer, { idempotencyKey });

    const response = await purchaseProduct(payer, {
      idempotencyKey,
      quantity: 2,
    });

    expect(response.json()).toMatchObject({
      status: 422,
      code: 'idempotency_key_reused',
    });
  });

  it("does not collide with another rider's key", async ({ server, payer }) => {
    await purchaseProduct(payer, { idempotencyKey });

    await purchaseProduct(await createPayingRider(server), { idempotencyKey });

    expect(server.paymentGateway.listCharges()).toHaveLength(2);
  });

  it('is required', async ({ payer }) => {
    const response = await purchaseProduct(payer, { idempotencyKey: '' });

    expect(response.statusCode).toBe(400);
  });
});

describe('GET /orders/by-key/:idempotencyKey', () => {
  it('finds the order of an app that was killed in mid-payment', async ({
    server,
    payer,
  }) => {
    await completePurchase(server, payer, { idempotencyKey });

    const response = await payer.get(`/orders/by-key/${idempotencyKey}`);

    expect(response.json().status).toBe('paid');
  });

  it('answers 404 if the request never arrived', async ({ payer }) => {
    const response = await payer.get(`/orders/by-key/${idempotencyKey}`);

    expect(response.statusCode).toBe(404);
  });
});
