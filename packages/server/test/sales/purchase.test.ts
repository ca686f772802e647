import { describe, expect, vi } from 'vitest';
import {
  addCard,
  completePurchase,
  createPayingRider,
  deliverWebhooks,
  purchaseProduct,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { listItems, updateProduct } from './salesHelpers.js';

describe('POST /orders', () => {
  it('keeps the ticket pending, with no QR code, until the webhook', async ({
    payer,
  }) => {
    await purchaseProduct(payer);

    expect(await listItems(payer, '/tickets?segment=active')).toMatchObject([
      { status: 'pending', qrPayload: null, validUntil: null },
    ]);
  });

  it('marks the order paid on the webhook', async ({ server, payer }) => {
    const order = await completePurchase(server, payer, { quantity: 2 });

    expect(order).toMatchObject({
      type: 'ticket',
      status: 'paid',
      amountMinor: 800,
      currency: 'RON',
    });
  });

  it('starts validity when the payment is confirmed', async ({
    server,
    payer,
  }) => {
    await purchaseProduct(payer);
    server.clock.setTime('2027-01-11T07:02:00Z');

    await deliverWebhooks(server);

    expect(await listItems(payer, '/tickets')).toMatchObject([
      {
        status: 'active',
        validFrom: '2027-01-11T07:02:00.000Z',
        validUntil: '2027-01-11T08:02:00.000Z',
      },
    ]);
  });

  it('gives each ticket of an order its own QR code', async ({
    server,
    payer,
  }) => {
    await completePurchase(server, payer, { quantity: 10 });

    const tickets = await listItems(payer, '/tickets');

    expect(new Set(tickets.map(ticket => ticket.qrPayload)).size).toBe(10);
  });

  it('commits the order before it calls the gateway', async ({
    server,
    payer,
  }) => {
    const { createPayment } = server.paymentGateway;
    let ordersAtCall;
    vi.spyOn(server.paymentGateway, 'createPayment').mockImplementation(
      async request => {
        ordersAtCall = await listItems(payer, '/orders');
        return createPayment(request);
      }
    );

    await purchaseProduct(payer);

    expect(ordersAtCall).toMatchObject([{ status: 'created' }]);
  });

  it.for([0, 11, 1.5])('refuses quantity %d', async (quantity, { payer }) => {
    const response = await purchaseProduct(payer, { quantity });

    expect(response.json().code).toBe('invalid_request');
  });

  it('answers a changed price with the new one, and charges nothing', async ({
    server,
    payer,
  }) => {
    await updateProduct(server, 'timed-60', { priceMinor: 450 });

    const response = await purchaseProduct(payer, { quantity: 2 });

    expect(response.json()).toMatchObject({
      status: 409,
      code: 'price_changed',
      amountMinor: 900,
    });
    expect(server.paymentGateway.listCharges()).toEqual([]);
  });

  it('refuses a withdrawn product', async ({ server, payer }) => {
    await updateProduct(server, 'timed-60', { active: false });

    const response = await purchaseProduct(payer);

    expect(response.json().code).toBe('product_unavailable');
  });

  it('refuses an expired card', async ({ server, payer }) => {
    const paymentMethodId = await addCard(server, payer, 'approve', {
      expYear: 2026,
    });

    const response = await purchaseProduct(payer, { paymentMethodId });

    expect(response.json().code).toBe('card_expired');
  });
});

describe('a declined card', () => {
  it('fails the order with the reason', async ({ server }) => {
    const rider = await createPayingRider(server, 'decline');

    const response = await purchaseProduct(rider);

    expect(response.json()).toMatchObject({
      status: 'failed',
      failureReason: 'insufficient_funds',
    });
  });

  it('issues no ticket', async ({ server }) => {
    const rider = await createPayingRider(server, 'decline');

    await completePurchase(server, rider);

    expect(await listItems(rider, '/tickets')).toEqual([]);
  });
});

describe('a gateway that is down', () => {
  it('tells the rider that sales are unavailable', async ({
    server,
    payer,
  }) => {
    server.paymentGateway.setMode('down');

    const response = await purchaseProduct(payer);

    expect(response.json()).toMatchObject({
      status: 503,
      code: 'sales_unavailable',
    });
  });

  it('leaves no pending ticket', async ({ server, payer }) => {
    server.paymentGateway.setMode('down');

    await purchaseProduct(payer);

    expect(await listItems(payer, '/tickets')).toEqual([]);
  });
});
