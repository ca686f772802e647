import { describe, expect } from 'vitest';
import { DAY_MS } from '../../src/helpers/time.js';
import { getExpiryStatus } from '../../src/services/cards/cardExpiry.js';
import {
  addCard,
  completePurchase,
  MONTHLY_PASS,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { listItems } from './salesHelpers.js';

describe('getExpiryStatus of a card that expires in 03/2027', () => {
  it.for([
    ['2027-02-14T23:00:00Z', 'valid'],
    ['2027-02-15T00:00:00Z', 'expiring'],
    ['2027-03-31T23:59:00Z', 'expiring'],
    ['2027-04-01T00:00:00Z', 'expired'],
  ])('at %s is %s', ([time, expected]) => {
    expect(
      getExpiryStatus({ expMonth: 3, expYear: 2027 }, new Date(time))
    ).toBe(expected);
  });
});

describe('/payment-methods', () => {
  async function listDefaultCardIds(rider) {
    const cards = await listItems(rider, '/payment-methods');
    return cards.filter(card => card.isDefault).map(card => card.id);
  }

  it('keeps the first card as the default', async ({ server, payer }) => {
    await addCard(server, payer);

    expect(await listDefaultCardIds(payer)).toEqual([payer.paymentMethodId]);
  });

  it('changes the default', async ({ server, payer }) => {
    const cardId = await addCard(server, payer);

    await payer.post(`/payment-methods/${cardId}/default`);

    expect(await listDefaultCardIds(payer)).toEqual([cardId]);
  });

  it('chooses another default when the default is removed', async ({
    server,
    payer,
  }) => {
    const cardId = await addCard(server, payer);

    await payer.delete(`/payment-methods/${payer.paymentMethodId}`);

    expect(await listDefaultCardIds(payer)).toEqual([cardId]);
  });

  it('marks the card that a subscription depends on', async ({
    server,
    payer,
  }) => {
    const paymentMethodId = await addCard(server, payer);
    await completePurchase(server, payer, { ...MONTHLY_PASS, paymentMethodId });

    const cards = await listItems(payer, '/payment-methods');

    expect(cards.filter(card => card.renewsSubscription)).toMatchObject([
      { id: paymentMethodId },
    ]);
  });

  it('removes the card at the gateway once an outage ends', async ({
    server,
    payer,
  }) => {
    server.paymentGateway.setMode('down');
    await payer.delete(`/payment-methods/${payer.paymentMethodId}`);
    await server.attemptDueJobs();
    server.paymentGateway.setMode('normal');

    await server.runDueJobs();

    expect(server.paymentGateway.listCardRefs()).toEqual([]);
  });

  it('logs an overdue removal as an error', async ({ server, payer }) => {
    await payer.delete(`/payment-methods/${payer.paymentMethodId}`);
    server.clock.advanceTime(4 * DAY_MS);

    await server.runScheduledJob('retry_gateway_deletions');

    expect(server.logLines).toContainEqual(
      expect.stringMatching(/"level":50.*of a card is overdue/)
    );
  });
});
