// The one path for a payment that a rider makes: store the order, then charge it.
import { createHash } from 'node:crypto';
import type { OrderRow } from '../../db/tables/payment.js';
import {
  ConflictError,
  UnavailableError,
  UnprocessableError,
} from '../../errors/ApiError.js';
import { getUsableCard, type Card } from '../cards/cards.js';
import { buildPageOptions } from '../cards/paymentPages.js';
import { lockActiveUser } from '../users/userLocks.js';
import {
  calculateTotal,
  insertOrder,
  type OrderContent,
} from './insertOrder.js';
import type {
  OrderFulfilment,
  OrderScope,
  PaymentContext,
} from './OrderFulfilment.js';
import { findOrderByKey } from './orderQueries.js';
import { requestOrderCheck } from './reconciliation.js';
import { runInScope } from './runInScope.js';
import { submitRiderPayment } from './submitPayment.js';

export interface RiderPayment {
  userId: string;
  idempotencyKey: string;
  paymentMethodId: string;
  expectedAmountMinor: number;
}

export interface OrderDraft extends OrderContent {
  /** Writes the feature's own rows, in the transaction that stores `order`. */
  reserveItems: (order: OrderRow) => Promise<unknown>;
}

interface OrderRequest {
  payment: RiderPayment;
  /** What is bought. A key that is reused with other parameters is refused. */
  parameters: { action: string } & Record<string, string | number>;
  fulfilment: OrderFulfilment;
  /** Validates and prices the purchase, with the user locked. A replay rolls it back. */
  prepareOrder: (scope: OrderScope) => OrderDraft | Promise<OrderDraft>;
}

type StoredOrder =
  | { isReplay: true; order: OrderRow }
  | { isReplay: false; order: OrderRow; card: Card };

function hashRequest({ payment, parameters }: OrderRequest): string {
  const fields = { ...parameters, ...payment };
  const canonicalJson = JSON.stringify(fields, Object.keys(fields).sort());
  return createHash('sha256').update(canonicalJson).digest('base64url');
}

function assertSameRequest(order: OrderRow, requestHash: string): void {
  if (order.requestHash !== requestHash) {
    throw new UnprocessableError(
      'idempotency_key_reused',
      `Idempotency-Key was used for order ${order.id} with different parameters`
    );
  }
}

function assertExpectedAmount(draft: OrderDraft, payment: RiderPayment): void {
  const amountMinor = calculateTotal(draft.lines);
  if (amountMinor !== payment.expectedAmountMinor) {
    throw new ConflictError(
      'price_changed',
      `expectedAmountMinor ${payment.expectedAmountMinor} differs from amountMinor ${amountMinor}`,
      { amountMinor }
    );
  }
}

async function storeOrder(scope: OrderScope, request: OrderRequest) {
  const { transaction, now, config } = scope;
  const { userId, idempotencyKey, paymentMethodId } = request.payment;
  const user = await lockActiveUser(transaction, userId);
  const card = await getUsableCard(transaction, userId, paymentMethodId, now);
  const draft = await request.prepareOrder(scope);
  assertExpectedAmount(draft, request.payment);
  const order = await insertOrder(scope, draft, {
    userId,
    card,
    idempotencyKey,
    requestHash: hashRequest(request),
    pageOptions: buildPageOptions(config, user),
  });
  await draft.reserveItems(order);
  return { order, card };
}

/**
 * A repeated request cannot be stored: a rule refuses it, or else the key's
 * unique constraint does. Its answer is the order that holds the key.
 */
async function storeOrReplayOrder(
  context: PaymentContext,
  request: OrderRequest
): Promise<StoredOrder> {
  try {
    const stored = await runInScope(context, scope =>
      storeOrder(scope, request)
    );
    return { isReplay: false, ...stored };
  } catch (error) {
    const { userId, idempotencyKey } = request.payment;
    const order = await findOrderByKey(
      context.database,
      userId,
      idempotencyKey
    );
    if (!order) throw error;
    assertSameRequest(order, hashRequest(request));
    return { isReplay: true, order };
  }
}

/** Returns the order: paid, failed, or still `created` while its result is unknown. */
export async function placeOrder(
  context: PaymentContext,
  request: OrderRequest
): Promise<OrderRow> {
  const stored = await storeOrReplayOrder(context, request);
  const order = stored.isReplay
    ? stored.order
    : await submitRiderPayment(context, request.fulfilment, stored);
  await requestOrderCheck(context, order);

  if (order.failureReason === 'gateway_unavailable') {
    throw new UnavailableError(
      'sales_unavailable',
      `The payment gateway is unavailable; order ${order.id} was not charged`
    );
  }
  return order;
}
