import { describe, expect } from 'vitest';
import {
  addCard,
  deliverWebhooks,
  settlePayments,
} from '../support/payments.js';
import { listItems, listMailSubjects, updateProduct } from './salesHelpers.js';
import { it, processSubscriptions } from './subscriptionFixtures.js';

async function replaceCard(server, payer, behaviour) {
  const [card] = await listItems(payer, '/payment-methods');
  await payer.delete(`/payment-methods/${card.id}`);
  return addCard(server, payer, behaviour);
}

describe('automatic renewal', () => {
  it('does not charge before periodEnd', async ({ server, pass }) => {
    await processSubscriptions(server, '2027-02-08');

    expect((await pass.fetchStatus()).orderId).toBe(pass.orderId);
  });

  it('pays for the next period on periodEnd', async ({ server, pass }) => {
    await processSubscriptions(server, '2027-02-09');
    server.clock.setTime('2027-02-10T07:00:00Z');

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'active',
      periodStart: '2027-02-10',
      periodEnd: '2027-03-11',
    });
  });

  it('pays a period once with two servers and a manual Renew at the same moment', async ({
    server,
    startServer,
    pass,
  }) => {
    const secondServer = await startServer({ clock: server.clock });

    await Promise.all([
      processSubscriptions(server, '2027-02-09'),
      processSubscriptions(secondServer, '2027-02-09'),
      pass.renewNow(),
    ]);
    await settlePayments(server);

    expect(server.paymentGateway.listCharges()).toHaveLength(2);
    expect((await pass.fetchStatus()).periodEnd).toBe('2027-03-11');
  });

  it('does not charge a rider with a pending deletion', async ({
    server,
    pass,
  }) => {
    await server.database
      .updateTable('users')
      .set({ deletionRequestedAt: new Date('2027-02-08') })
      .execute();

    await processSubscriptions(server, '2027-02-09');

    expect(
      await server.database.selectFrom('orders').select('id').execute()
    ).toEqual([{ id: pass.orderId }]);
  });

  it('stops, with an e-mail, when the product is withdrawn', async ({
    server,
    pass,
  }) => {
    await updateProduct(server, 'pass-30', { active: false });

    await processSubscriptions(server, '2027-02-09');

    expect(await pass.fetchStatus()).toMatchObject({
      autoRenew: false,
      periodEnd: '2027-02-09',
    });
    expect(listMailSubjects(server)).toEqual(["Your pass won't renew"]);
  });
});

describe('a failed renewal', () => {
  it('leaves the subscription past due and valid for 3 more days', async ({
    server,
    payer,
    pass,
  }) => {
    await replaceCard(server, payer, 'decline');

    await processSubscriptions(server, '2027-02-09');

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'past_due',
      validUntil: '2027-02-12T21:59:59.999Z',
      qrPayload: expect.any(String),
    });
  });

  it('also follows from having no card', async ({ server, payer, pass }) => {
    await payer.delete(`/payment-methods/${payer.paymentMethodId}`);

    await processSubscriptions(server, '2027-02-09');

    expect((await pass.fetchStatus()).status).toBe('past_due');
  });

  it('is retried once a day until the grace period ends', async ({
    server,
    payer,
    pass,
  }) => {
    await replaceCard(server, payer, 'decline');
    const days = ['09', '09', '10', '11', '12', '12', '13'];

    await processSubscriptions(server, ...days.map(day => `2027-02-${day}`));

    const orders = await listItems(payer, '/orders');
    expect(orders.filter(({ id }) => id !== pass.orderId)).toHaveLength(4);
  });

  it('is mailed once, and once more when the subscription expires', async ({
    server,
    payer,
    pass,
  }) => {
    await replaceCard(server, payer, 'decline');

    await processSubscriptions(
      server,
      '2027-02-09',
      '2027-02-10',
      '2027-02-13',
      '2027-02-14'
    );

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'expired',
      qrPayload: null,
    });
    expect(listMailSubjects(server)).toEqual([
      "We couldn't renew your pass",
      'Your pass has expired',
    ]);
  });

  it('is resolved by a retry that succeeds', async ({
    server,
    payer,
    pass,
  }) => {
    await replaceCard(server, payer, 'decline');
    await processSubscriptions(server, '2027-02-09');
    await replaceCard(server, payer, 'approve');

    await processSubscriptions(server, '2027-02-11');

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'active',
      periodEnd: '2027-03-11',
    });
  });

  it('is resolved by a Renew that is confirmed just after the grace period', async ({
    server,
    pass,
  }) => {
    server.clock.setTime('2027-02-12T21:59:00Z');
    await pass.renewNow();
    server.clock.setTime('2027-02-12T22:00:00Z');
    await server.runScheduledJob('process_subscriptions');
    await server.runDueJobs();

    await deliverWebhooks(server);

    expect((await pass.fetchStatus()).status).toBe('active');
  });
});

describe('a changed price', () => {
  it('is announced once if it is higher', async ({ server, pass }) => {
    await updateProduct(server, 'pass-30', { priceMinor: 9000 });

    await processSubscriptions(server, '2027-01-20', '2027-01-21');

    expect(server.mailer.messages).toMatchObject([
      {
        text: expect.stringContaining(
          'on or after 27 January 2027 will cost 90.00 RON'
        ),
      },
    ]);
    expect((await pass.fetchStatus()).renewalPriceMinor).toBe(9000);
  });

  it('applies to Renew at once when automatic renewal is off', async ({
    server,
    pass,
  }) => {
    await pass.cancelRenewal();
    await updateProduct(server, 'pass-30', { priceMinor: 9000 });

    const response = await pass.renewNow();

    expect(response.json()).toMatchObject({
      code: 'price_changed',
      amountMinor: 9000,
    });
  });

  it.for([
    { priceMinor: 9000, changeDate: '2027-02-02', chargedMinor: 9000 },
    { priceMinor: 9000, changeDate: '2027-02-03', chargedMinor: 8000 },
    { priceMinor: 7000, changeDate: '2027-02-09', chargedMinor: 7000 },
  ])(
    'of $priceMinor from $changeDate renews on 9 February at $chargedMinor',
    async (
      { priceMinor, changeDate, chargedMinor },
      { server, payer, pass }
    ) => {
      await updateProduct(server, 'pass-30', { priceMinor });

      await processSubscriptions(server, changeDate, '2027-02-09');

      expect(await listItems(payer, '/orders')).toMatchObject([
        { status: 'paid', amountMinor: chargedMinor },
        { id: pass.orderId },
      ]);
    }
  );
});
