import { describe, expect, vi } from 'vitest';
import { buildWebhook, sendWebhook } from '../gateway/webhookQueue.js';
import { deliverWebhooks, purchaseProduct } from '../support/payments.js';
import { it as baseIt } from './fixtures.js';
import { listItems } from './salesHelpers.js';

/** `paidEvent` is the undelivered webhook of the payer's open order. */
const it = baseIt.extend({
  paidEvent: async ({ server, payer }, provideFixture) => {
    await purchaseProduct(payer);
    await provideFixture(server.paymentGateway.takeEvents()[0]);
  },
});

function changePayment(event, changes) {
  return { ...event, payment: { ...event.payment, ...changes } };
}

describe('POST /webhooks/payments', () => {
  it('refuses a body that differs from the signed bytes', async ({
    server,
    payer,
    paidEvent,
  }) => {
    const { body, headers } = buildWebhook(paidEvent);

    const response = await server.guest.post(
      '/webhooks/payments',
      `${body} `,
      headers
    );

    expect(response.statusCode).toBe(401);
    expect(await listItems(payer, '/orders')).toMatchObject([
      { status: 'created' },
    ]);
  });

  it('refuses a request with no body or signature', async ({ server }) => {
    const response = await server.guest.post('/webhooks/payments');

    expect(response.statusCode).toBe(401);
  });

  it('does not extend the ticket on a repeated event', async ({
    server,
    payer,
    paidEvent,
  }) => {
    await sendWebhook(server.url, paidEvent);
    server.clock.setTime('2027-01-11T07:30:00Z');

    await sendWebhook(server.url, paidEvent);

    expect(await listItems(payer, '/tickets')).toMatchObject([
      { validUntil: '2027-01-11T08:00:00.000Z' },
    ]);
  });

  it('applies concurrent duplicates once', async ({
    server,
    payer,
    paidEvent,
  }) => {
    await Promise.all(
      Array.from({ length: 10 }, () => sendWebhook(server.url, paidEvent))
    );

    expect(await listItems(payer, '/orders')).toMatchObject([
      { status: 'paid', receiptNumber: 'DRM-0000001', refundedMinor: 0 },
    ]);
  });

  it.for([
    { status: 'failed', declineReason: 'card_declined' },
    { status: 'requires_challenge', challengeUrl: 'https://bank.example' },
  ])(
    'leaves a paid order unchanged on a late $status event',
    async (state, { server, payer, paidEvent }) => {
      await sendWebhook(server.url, paidEvent);

      await sendWebhook(server.url, changePayment(paidEvent, state));

      expect(await listItems(payer, '/orders')).toMatchObject([
        { status: 'paid', challengeUrl: null },
      ]);
    }
  );

  it("accepts an event that precedes the gateway's response", async ({
    server,
    payer,
  }) => {
    const { createPayment } = server.paymentGateway;
    vi.spyOn(server.paymentGateway, 'createPayment').mockImplementation(
      request => createPayment(request).finally(() => deliverWebhooks(server))
    );

    await purchaseProduct(payer);

    expect(await listItems(payer, '/tickets')).toMatchObject([
      { status: 'active' },
    ]);
  });

  it.for([
    { amountMinor: 399, currency: 'RON' },
    { amountMinor: 400, currency: 'EUR' },
  ])(
    'refunds a charge of $amountMinor $currency instead of fulfilling 400 RON',
    async (charge, { server, payer, paidEvent }) => {
      await sendWebhook(server.url, changePayment(paidEvent, charge));

      expect(await listItems(payer, '/orders')).toMatchObject([
        { status: 'failed', refundedMinor: charge.amountMinor },
      ]);
      expect(await listItems(payer, '/tickets')).toEqual([]);
    }
  );

  it('acknowledges an event about an unknown payment', async ({
    server,
    paidEvent,
  }) => {
    const { body, headers } = buildWebhook(
      changePayment(paidEvent, { paymentRef: 'pay_unknown' })
    );

    const response = await server.guest.post(
      '/webhooks/payments',
      body,
      headers
    );

    expect(response.statusCode).toBe(200);
  });
});
