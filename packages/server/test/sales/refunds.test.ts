import { describe, expect } from 'vitest';
import { DAY_MS } from '../../src/helpers/time.js';
import { completePurchase, purchaseProduct } from '../support/payments.js';
import { it as baseIt } from './fixtures.js';
import { fetchOrder, listItems, refundAsOperator } from './salesHelpers.js';

/** `order` is paid, for three tickets at 4.00 RON. */
const it = baseIt.extend({
  order: async ({ server, payer }, provideFixture) => {
    await provideFixture(
      await completePurchase(server, payer, { quantity: 3 })
    );
  },
});

describe("the operator's refund", () => {
  it('returns the whole amount by default', async ({
    server,
    payer,
    order,
  }) => {
    await refundAsOperator(server, order.id);
    await server.runDueJobs();

    expect(server.paymentGateway.getBalanceMinor()).toBe(0);
    expect((await fetchOrder(payer, order)).status).toBe('refunded');
  });

  it('moves one ticket to History, without its QR code, per price refunded', async ({
    server,
    payer,
    order,
  }) => {
    await refundAsOperator(server, order.id, 500);

    expect(await listItems(payer, '/tickets?segment=history')).toMatchObject([
      { status: 'refunded', qrPayload: null },
    ]);
  });

  it('finds the order by its receipt number', async ({
    server,
    payer,
    order,
  }) => {
    await refundAsOperator(server, 'drm-0000001', 100);

    expect(await fetchOrder(payer, order)).toMatchObject({
      status: 'paid',
      refundedMinor: 100,
    });
  });

  it('refuses more than is left', async ({ server, order }) => {
    await refundAsOperator(server, order.id, 1000);

    await expect(refundAsOperator(server, order.id, 201)).rejects.toThrow(
      'amountMinor 201 is outside 1 to 200'
    );
  });

  it('happens once when it is run twice at the same moment', async ({
    server,
    order,
  }) => {
    await Promise.allSettled([
      refundAsOperator(server, order.id),
      refundAsOperator(server, order.id),
    ]);

    expect(
      await server.database
        .selectFrom('refunds')
        .select('amountMinor')
        .execute()
    ).toEqual([{ amountMinor: 1200 }]);
  });

  it('refuses an order that is not paid', async ({ server, payer }) => {
    const { id } = (await purchaseProduct(payer)).json();

    await expect(refundAsOperator(server, id)).rejects.toThrow(
      'has status created, expected paid'
    );
  });

  it('names an unknown reference', async ({ server }) => {
    await expect(refundAsOperator(server, 'abc')).rejects.toThrow(
      'No order has the id or receipt number abc'
    );
  });
});

describe('a pending refund', () => {
  it.for(['down', 'lose_responses', 'fail_refunds'])(
    'is paid once after a retry that follows mode %s',
    async (mode, { server, payer, order }) => {
      const [{ customerRef }] = server.paymentGateway.listCharges();
      server.paymentGateway.setMode(mode, customerRef);
      await refundAsOperator(server, order.id, 400);
      await server.attemptDueJobs();
      server.paymentGateway.setMode('normal', customerRef);

      await server.runScheduledJob('retry_refunds');
      await server.runDueJobs();

      const receipt = (await payer.get(`/orders/${order.id}/receipt`)).json();
      expect(receipt.refunds).toMatchObject([{ status: 'succeeded' }]);
      expect(server.paymentGateway.getBalanceMinor()).toBe(800);
    }
  );

  it('is logged as an error once it is overdue', async ({ server, order }) => {
    await refundAsOperator(server, order.id);
    server.clock.advanceTime(4 * DAY_MS);

    await server.runScheduledJob('retry_refunds');

    expect(server.logLines).toContainEqual(
      expect.stringMatching(/"level":50.*Refund .* is overdue/)
    );
  });
});
