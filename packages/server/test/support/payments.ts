import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { orderSchema } from '../../src/routes/sales/orderSchemas.js';
import {
  getOrderById,
  getPaymentRef,
} from '../../src/services/orders/orderQueries.js';
import type { ChallengeResult } from '../gateway/fakePayments.js';
import { saveTestCard } from '../gateway/saveTestCard.js';
import {
  createCardEntry,
  type CardBehaviour,
  type CardEntry,
} from '../gateway/testCards.js';
import { sendWebhook } from '../gateway/webhookQueue.js';
import { createRider, type TestRider } from './riders.js';
import { seedProducts } from './seedProducts.js';
import type { TestServer } from './testServer.js';

export type PayingRider = TestRider & { paymentMethodId: string };

type Order = z.infer<typeof orderSchema>;

interface Purchase {
  productId?: string;
  quantity?: number;
  paymentMethodId?: string;
  expectedAmountMinor?: number;
  idempotencyKey?: string;
}

export const MONTHLY_PASS = { productId: 'pass-30', expectedAmountMinor: 8000 };

/** Returns the id of the new payment method. */
export function addCard(
  server: TestServer,
  rider: { id: string },
  behaviour: CardBehaviour = 'approve',
  expiry: Partial<CardEntry> = {}
): Promise<string> {
  const entry = { ...createCardEntry(behaviour), ...expiry };
  return saveTestCard(server, rider.id, entry);
}

/** Returns a rider with one card. The seed catalogue is on sale afterwards. */
export async function createPayingRider(
  server: TestServer,
  behaviour: CardBehaviour = 'approve'
): Promise<PayingRider> {
  await seedProducts(server.database);
  const rider = await createRider(server);
  return { ...rider, paymentMethodId: await addCard(server, rider, behaviour) };
}

export function createIdempotencyHeaders(key: string = randomUUID()) {
  return { 'idempotency-key': key };
}

/** Sends POST /orders, by default for one 60-minute ticket at 4.00 RON. */
export function purchaseProduct(
  rider: PayingRider,
  { idempotencyKey, quantity = 1, ...overrides }: Purchase = {}
) {
  const body = {
    productId: 'timed-60',
    quantity,
    paymentMethodId: rider.paymentMethodId,
    expectedAmountMinor: quantity * 400,
    ...overrides,
  };
  return rider.post('/orders', body, createIdempotencyHeaders(idempotencyKey));
}

export async function deliverWebhooks(server: TestServer): Promise<void> {
  for (const event of server.paymentGateway.takeEvents()) {
    await sendWebhook(server.url, event);
  }
}

/** Purchases, delivers the webhook and returns the resulting order. */
export async function completePurchase(
  server: TestServer,
  rider: PayingRider,
  purchase?: Purchase
): Promise<Order> {
  const { id } = (await purchaseProduct(rider, purchase)).json<Order>();
  await deliverWebhooks(server);
  return (await rider.get(`/orders/${id}`)).json<Order>();
}

/** Delivers webhooks and runs jobs, twice, since each can cause the other. */
export async function settlePayments(server: TestServer): Promise<void> {
  await deliverWebhooks(server);
  await server.runDueJobs();
  await deliverWebhooks(server);
  await server.runDueJobs();
}

/** Runs the scheduled check, which skips orders checked in the last 5 seconds. */
export async function reconcilePayments(server: TestServer): Promise<void> {
  await server.runScheduledJob('reconcile_orders');
  await server.runDueJobs();
}

/** Answers the bank's challenge and delivers the webhook. */
export async function completeChallenge(
  server: TestServer,
  { id }: { id: string },
  result: ChallengeResult
): Promise<void> {
  const paymentRef = getPaymentRef(await getOrderById(server.database, id));
  server.paymentGateway.completeChallenge(paymentRef, result);
  await deliverWebhooks(server);
}
