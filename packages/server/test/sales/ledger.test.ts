// Random histories of purchases and faults. The steps of one batch run concurrently.
import fc from 'fast-check';
import { expect } from 'vitest';
import { OperatorError } from '../../src/errors/OperatorError.js';
import { HOUR_MS, SECOND_MS } from '../../src/helpers/time.js';
import {
  GatewayOutcomeUnknownError,
  GatewayUnavailableError,
} from '../../src/integrations/payments/gatewayErrors.js';
import { sumAmounts } from '../gateway/fakeRefunds.js';
import { GATEWAY_MODES } from '../gateway/faultModes.js';
import { sendWebhook } from '../gateway/webhookQueue.js';
import { it } from '../support/fixtures.js';
import {
  createPayingRider,
  purchaseProduct,
  reconcilePayments,
} from '../support/payments.js';
import { refundAsOperator } from './salesHelpers.js';

const CARD_BEHAVIOURS = ['approve', 'approve', 'challenge', 'decline'];

function findRecentOrder({ database }, index) {
  return database
    .selectFrom('orders')
    .selectAll()
    .orderBy('idempotencyKey', 'desc')
    .offset(index)
    .executeTakeFirst();
}

function createOrderAction(runAction) {
  return async ({ server }, step) => {
    const order = await findRecentOrder(server, step.index);
    if (order) await runAction(server, order, step);
  };
}

async function sendPurchase({ rider, ...purchase }) {
  const { statusCode } = await purchaseProduct(rider, purchase);
  expect(statusCode).toBeOneOf([201, 503]);
}

function collectEvents({ server, events }) {
  events.push(...server.paymentGateway.takeEvents());
  return events;
}

const ACTIONS = {
  purchaseTickets({ riders, purchases }, { index, quantity }) {
    const idempotencyKey = String(purchases.length).padStart(6, '0');
    purchases.push({ rider: riders[index], quantity, idempotencyKey });
    return sendPurchase(purchases.at(-1));
  },
  async retryPurchase({ purchases }, { index }) {
    const purchase = purchases.at(-1 - index);
    if (purchase) await sendPurchase(purchase);
  },
  async cancelOrder({ server, riders }, { index }) {
    const order = await findRecentOrder(server, index);
    const rider = riders.find(({ id }) => id === order?.userId);
    if (!rider) return;
    expect((await rider.post(`/orders/${order.id}/cancel`)).statusCode).toBe(
      200
    );
  },
  passChallenge: createOrderAction((server, order) =>
    server.paymentGateway.completeChallenge(order.providerRef, 'passed')
  ),
  refundOrder: createOrderAction((server, order, { quantity }) =>
    refundAsOperator(server, order.id, quantity * 200).catch(error =>
      expect(error).toBeInstanceOf(OperatorError)
    )
  ),
  /** Events stay in the list, so they get repeated, reordered or never sent. */
  async deliverWebhook(state, { index }) {
    const event = collectEvents(state).at(-1 - index);
    if (event) await sendWebhook(state.server.url, event);
  },
  async runJobs({ server }, { delaySeconds }) {
    server.clock.advanceTime(delaySeconds * SECOND_MS);
    await server.runScheduledJob('reconcile_orders');
    for (const error of await server.attemptDueJobs()) {
      expect(error.constructor).toBeOneOf([
        GatewayUnavailableError,
        GatewayOutcomeUnknownError,
      ]);
    }
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('purchaseTickets', ...Object.keys(ACTIONS)),
  index: fc.nat(CARD_BEHAVIOURS.length - 1),
  quantity: fc.integer({ min: 1, max: 4 }),
  delaySeconds: fc.constantFrom(6, 60, 600),
});

const historyArbitrary = fc.array(
  fc.record({
    mode: fc.constantFrom(...GATEWAY_MODES),
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }),
  }),
  { minLength: 5, maxLength: 12 }
);

async function reconcileEverything(server) {
  server.paymentGateway.setMode('normal');
  server.clock.advanceTime(2 * HOUR_MS);
  await reconcilePayments(server);
  await server.runScheduledJob('retry_refunds');
  await server.runDueJobs();
}

function describeExpectedTickets({ status, lines, refundedMinor }) {
  if (status === 'failed') return [];
  const refundedCount = Math.floor(refundedMinor / 400);
  return [
    ...Array(lines[0].quantity - refundedCount).fill('active'),
    ...Array(refundedCount).fill('refunded'),
  ];
}

async function assertLedger({ database, paymentGateway }, purchaseCount) {
  const orders = await database.selectFrom('orders').selectAll().execute();
  const tickets = await database
    .selectFrom('tickets')
    .selectAll()
    .orderBy('status')
    .execute();
  const [charges, refunds] = [
    paymentGateway.listCharges(),
    paymentGateway.listRefunds(),
  ];
  const sales = orders
    .filter(order => order.status !== 'failed')
    .map(order => ({ amountMinor: order.amountMinor - order.refundedMinor }));

  expect(orders).toHaveLength(purchaseCount);
  expect(paymentGateway.getBalanceMinor()).toBe(sumAmounts(sales));
  for (const order of orders) {
    const isOfOrder = ({ paymentRef }) => paymentRef === order.providerRef;
    expect({
      chargedMinor: sumAmounts(charges.filter(isOfOrder)),
      refundedMinor: sumAmounts(refunds.filter(isOfOrder)),
      tickets: tickets
        .filter(({ orderId }) => orderId === order.id)
        .map(({ status }) => status),
    }).toEqual({
      chargedMinor: order.chargedMinor,
      refundedMinor: order.refundedMinor,
      tickets: describeExpectedTickets(order),
    });
  }
}

it("keeps our ledger equal to the gateway's, and each paid order's tickets exact", async ({
  server,
}) => {
  const state = { server, riders: [], purchases: [], events: [] };
  for (const behaviour of CARD_BEHAVIOURS) {
    state.riders.push(await createPayingRider(server, behaviour));
  }

  const property = fc.asyncProperty(historyArbitrary, async history => {
    for (const { mode, steps } of history) {
      server.paymentGateway.setMode(mode);
      await Promise.all(steps.map(step => ACTIONS[step.action](state, step)));
    }
    await reconcileEverything(server);
    await assertLedger(server, state.purchases.length);
  });

  // The runs share one database, so a failing history cannot be shrunk.
  await fc.assert(property, {
    seed: 20270111,
    numRuns: 30,
    endOnFailure: true,
  });
});
