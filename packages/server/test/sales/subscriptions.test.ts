import { describe, expect } from 'vitest';
import {
  addCard,
  completePurchase,
  deliverWebhooks,
  MONTHLY_PASS,
  purchaseProduct,
} from '../support/payments.js';
import { listItems, refundAsOperator } from './salesHelpers.js';
import { it, processSubscriptions } from './subscriptionFixtures.js';

describe('buying a subscription', () => {
  it('starts a 30-day period whose QR code runs through the grace period', async ({
    pass,
  }) => {
    expect(await pass.fetchStatus()).toMatchObject({
      status: 'active',
      autoRenew: true,
      periodStart: '2027-01-11',
      periodEnd: '2027-02-09',
      validUntil: '2027-02-12T21:59:59.999Z',
      qrPayload: expect.stringContaining('.pass-30.'),
    });
  });

  it("starts on the city's date at the time of payment", async ({
    server,
    payer,
  }) => {
    server.clock.setTime('2027-01-11T21:59:00Z');
    await purchaseProduct(payer, MONTHLY_PASS);
    server.clock.setTime('2027-01-11T22:01:00Z');

    await deliverWebhooks(server);

    expect(await listItems(payer, '/subscriptions')).toMatchObject([
      { periodStart: '2027-01-12', periodEnd: '2027-02-10' },
    ]);
  });

  it('takes only quantity 1', async ({ payer }) => {
    const response = await purchaseProduct(payer, {
      ...MONTHLY_PASS,
      quantity: 2,
    });

    expect(response.statusCode).toBe(400);
  });

  it('accepts one of two concurrent purchases', async ({ payer }) => {
    const responses = await Promise.all([
      purchaseProduct(payer, MONTHLY_PASS),
      purchaseProduct(payer, MONTHLY_PASS),
    ]);

    expect(responses.map(response => response.json().code).sort()).toEqual([
      'subscription_exists',
      undefined,
    ]);
  });

  it('works after a declined attempt', async ({ server, payer }) => {
    const paymentMethodId = await addCard(server, payer, 'decline');
    await purchaseProduct(payer, { ...MONTHLY_PASS, paymentMethodId });

    await completePurchase(server, payer, MONTHLY_PASS);

    expect(await listItems(payer, '/subscriptions')).toMatchObject([
      { status: 'active' },
    ]);
  });

  it('works as soon as the previous one has ended', async ({
    server,
    payer,
    pass,
  }) => {
    await pass.cancelRenewal();
    server.clock.setTime('2027-02-09T22:00:00Z');

    await completePurchase(server, payer, MONTHLY_PASS);

    expect(await listItems(payer, '/subscriptions')).toMatchObject([
      { status: 'active' },
      { status: 'cancelled', qrPayload: null },
    ]);
  });
});

describe('Renew', () => {
  it('adds a period after the paid days', async ({ server, pass }) => {
    await pass.renewNow();
    await deliverWebhooks(server);

    expect(await pass.fetchStatus()).toMatchObject({
      periodStart: '2027-01-11',
      periodEnd: '2027-03-11',
    });
  });

  it('makes its card the card for later renewals', async ({
    server,
    payer,
    pass,
  }) => {
    const paymentMethodId = await addCard(server, payer);

    await pass.renewNow({ paymentMethodId });
    await deliverWebhooks(server);

    expect((await pass.fetchStatus()).renewalCard.id).toBe(paymentMethodId);
  });

  it('leaves the subscription as it was when the card is declined', async ({
    server,
    payer,
    pass,
  }) => {
    await pass.renewNow({
      paymentMethodId: await addCard(server, payer, 'decline'),
    });

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'active',
      periodEnd: '2027-02-09',
      canRenew: true,
    });
  });

  it('is refused while another renewal is open', async ({ pass }) => {
    await pass.renewNow();

    expect((await pass.renewNow()).json().code).toBe(
      'subscription_renewal_pending'
    );
  });

  it('is refused when the period was renewed since it was shown', async ({
    server,
    pass,
  }) => {
    await processSubscriptions(server, '2027-02-09');

    expect((await pass.renewNow()).json().code).toBe(
      'subscription_already_renewed'
    );
  });

  it('is refused after the grace period', async ({ server, pass }) => {
    server.clock.setTime('2027-02-12T22:00:00Z');

    expect((await pass.renewNow()).json().code).toBe('subscription_ended');
  });
});

describe('Cancel renewal', () => {
  it('keeps the subscription active through the end of periodEnd in city time', async ({
    server,
    pass,
  }) => {
    await pass.cancelRenewal();
    server.clock.setTime('2027-02-09T21:59:59Z');

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'active',
      autoRenew: false,
      validUntil: '2027-02-09T21:59:59.999Z',
    });
  });

  it('stops the next charge', async ({ server, pass }) => {
    await pass.cancelRenewal();

    await processSubscriptions(server, '2027-02-09', '2027-02-10');

    expect(server.paymentGateway.getBalanceMinor()).toBe(8000);
  });

  it('can be undone', async ({ server, pass }) => {
    await pass.cancelRenewal();
    await pass.resumeRenewal();

    await processSubscriptions(server, '2027-02-09');

    expect((await pass.fetchStatus()).periodEnd).toBe('2027-03-11');
  });

  it('cannot be undone without a card', async ({ payer, pass }) => {
    await pass.cancelRenewal();
    await payer.delete(`/payment-methods/${payer.paymentMethodId}`);

    expect((await pass.resumeRenewal()).json().code).toBe('card_required');
  });
});

describe('a refunded period', () => {
  it('cancels the subscription if it is the only one', async ({
    server,
    pass,
  }) => {
    await refundAsOperator(server, pass.orderId);

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'cancelled',
      qrPayload: null,
    });
  });

  it('leaves the current period if it was prepaid', async ({
    server,
    pass,
  }) => {
    const order = (await pass.renewNow()).json();
    await deliverWebhooks(server);

    await refundAsOperator(server, order.id);

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'active',
      periodEnd: '2027-02-09',
      autoRenew: false,
    });
  });

  it('takes no days away if it is already over', async ({ server, pass }) => {
    await processSubscriptions(server, '2027-02-09', '2027-02-15');

    await refundAsOperator(server, pass.orderId);

    expect(await pass.fetchStatus()).toMatchObject({
      periodEnd: '2027-03-11',
      autoRenew: true,
    });
  });
});
