import { describe, expect, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/helpers/time.js';
import {
  purchaseProduct,
  reconcilePayments,
  settlePayments,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { fetchOrder, listItems, listMailSubjects } from './salesHelpers.js';

async function purchaseInMode(server, payer, mode) {
  server.paymentGateway.setMode(mode);
  return (await purchaseProduct(payer)).json();
}

async function reconcileAfter(server, delayMs, mode = 'normal') {
  server.paymentGateway.setMode(mode);
  server.clock.advanceTime(delayMs);
  await reconcilePayments(server);
}

describe('an order whose result did not arrive', () => {
  it.for(['lose_requests', 'lose_responses'])(
    'is pending after a timeout in mode %s',
    async (mode, { server, payer }) => {
      const order = await purchaseInMode(server, payer, mode);

      expect(order.status).toBe('created');
    }
  );

  it.for(['lose_responses', 'drop_webhooks'])(
    'ends with one charge and its ticket after mode %s',
    async (mode, { server, payer }) => {
      await purchaseInMode(server, payer, mode);

      await reconcileAfter(server, MINUTE_MS);

      expect(server.paymentGateway.getBalanceMinor()).toBe(400);
      expect(await listItems(payer, '/tickets')).toMatchObject([
        { status: 'active' },
      ]);
    }
  );

  it('is sent again if the gateway never received it', async ({
    server,
    payer,
  }) => {
    await purchaseInMode(server, payer, 'lose_requests');

    await reconcileAfter(server, MINUTE_MS);
    await settlePayments(server);

    expect(server.paymentGateway.getBalanceMinor()).toBe(400);
    expect(await listItems(payer, '/tickets')).toMatchObject([
      { status: 'active' },
    ]);
  });

  it('is checked within seconds while the rider polls it', async ({
    server,
    payer,
  }) => {
    const order = await purchaseInMode(server, payer, 'drop_webhooks');
    server.clock.advanceTime(5 * SECOND_MS);

    await fetchOrder(payer, order);
    await server.runDueJobs();

    expect((await fetchOrder(payer, order)).status).toBe('paid');
  });

  it('is fulfilled if the check at expiry finds it paid', async ({
    server,
    payer,
  }) => {
    const order = await purchaseInMode(server, payer, 'drop_webhooks');

    await reconcileAfter(server, 10 * MINUTE_MS);

    expect((await fetchOrder(payer, order)).status).toBe('paid');
  });

  it('expires after 10 minutes even while the gateway is down', async ({
    server,
    payer,
  }) => {
    const order = await purchaseInMode(server, payer, 'lose_requests');

    await reconcileAfter(server, 10 * MINUTE_MS, 'down');

    expect(await fetchOrder(payer, order)).toMatchObject({
      status: 'failed',
      failureReason: 'expired',
    });
  });
});

describe('a failed order', () => {
  it('is not charged when the gateway comes back', async ({
    server,
    payer,
  }) => {
    await purchaseInMode(server, payer, 'down');

    await reconcileAfter(server, MINUTE_MS);

    expect(server.paymentGateway.listCharges()).toEqual([]);
  });

  it('is no longer checked once its request cannot be in transit', async ({
    server,
    payer,
  }) => {
    await purchaseInMode(server, payer, 'down');
    await reconcileAfter(server, 2 * HOUR_MS);
    const cancelPayment = vi.spyOn(server.paymentGateway, 'cancelPayment');

    await reconcileAfter(server, MINUTE_MS);

    expect(cancelPayment).not.toHaveBeenCalled();
  });

  it('refunds late money whose webhook is lost', async ({ server, payer }) => {
    const order = await purchaseInMode(server, payer, 'hold_payments');
    await payer.post(`/orders/${order.id}/cancel`);

    await reconcileAfter(server, 5 * HOUR_MS, 'drop_webhooks');

    expect(server.paymentGateway.listRefunds()).toMatchObject([
      { amountMinor: 400 },
    ]);
  });
});

describe('money that arrives after its order expired', () => {
  async function capturePaymentLate(server, payer) {
    await purchaseInMode(server, payer, 'hold_payments');
    await reconcileAfter(server, 10 * MINUTE_MS, 'hold_payments');
    server.paymentGateway.setMode('normal');
    await settlePayments(server);
  }

  it('is refunded', async ({ server, payer }) => {
    await capturePaymentLate(server, payer);

    expect(server.paymentGateway.listRefunds()).toMatchObject([
      { amountMinor: 400 },
    ]);
  });

  it('is explained to the rider by e-mail', async ({ server, payer }) => {
    await capturePaymentLate(server, payer);

    expect(listMailSubjects(server)).toEqual(["We're refunding 4.00 RON"]);
  });

  it('buys no ticket', async ({ server, payer }) => {
    await capturePaymentLate(server, payer);

    expect(await listItems(payer, '/tickets')).toEqual([]);
  });
});
