// Asks the gateway about each order until its payment is final, so that no
// result depends on a webhook or on the request that placed the order.
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { OrderRow } from '../../db/tables/payment.js';
import { addMilliseconds } from '../../helpers/time.js';
import { findCard } from '../cards/cards.js';
import type { ServiceContext } from '../context.js';
import { cancelOrder } from './cancelOrder.js';
import type { OrderFulfilment, PaymentContext } from './OrderFulfilment.js';
import { getOrderById, getPaymentRef } from './orderQueries.js';
import { getNextCheckTime, LOST_REQUEST_TIMEOUT_MS } from './orderTiming.js';
import {
  applyPayment,
  failOpenOrder,
  stopOrderChecks,
} from './orderTransitions.js';
import { runInScope } from './runInScope.js';
import { buildPaymentRequest } from './submitPayment.js';

export const RECONCILE_ORDER_JOB = {
  name: 'reconcile_order',
  payloadSchema: z.object({ orderId: z.uuid() }),
};

export function enqueueOrderCheck(
  database: Database,
  orderId: string
): Promise<void> {
  return enqueueJob(database, RECONCILE_ORDER_JOB, { orderId });
}

/** Queues a check of each order that is due for one, or of `orderId` alone. */
export async function enqueueDueOrderChecks(
  { database, clock }: ServiceContext,
  orderId?: string
): Promise<void> {
  const now = clock.getCurrentTime();
  const dueOrders = database
    .updateTable('orders')
    .set({ nextCheckAt: getNextCheckTime(now) })
    .where('nextCheckAt', '<=', now)
    .returning('id');
  const query = orderId ? dueOrders.where('id', '=', orderId) : dueOrders;
  for (const order of await query.execute()) {
    await enqueueOrderCheck(database, order.id);
  }
}

/** Checks an order that a rider is waiting for, ahead of the scheduled run. */
export async function requestOrderCheck(
  context: ServiceContext,
  { id, nextCheckAt }: OrderRow
): Promise<void> {
  if (nextCheckAt && nextCheckAt <= context.clock.getCurrentTime()) {
    await enqueueDueOrderChecks(context, id);
  }
}

/** Also sends the payment, under the same reference, if the gateway does not have it. */
async function checkOpenOrder(
  context: PaymentContext,
  fulfilment: OrderFulfilment,
  order: OrderRow
) {
  const { database, paymentGateway } = context;
  const payment = await paymentGateway.getPayment(getPaymentRef(order));
  if (payment) return applyPayment(context, fulfilment, payment);

  const { userId, paymentMethodId } = order;
  const card =
    userId &&
    paymentMethodId &&
    (await findCard(database, userId, paymentMethodId));
  if (!card) {
    return failOpenOrder(context, fulfilment, order.id, 'card_expired');
  }

  const request = buildPaymentRequest(order, card);
  const newPayment = await paymentGateway.createPayment(request);
  return applyPayment(context, fulfilment, newPayment);
}

/** The order failed on our side, but its payment may still succeed at the gateway. */
async function checkFailedOrder(
  context: PaymentContext,
  fulfilment: OrderFulfilment,
  order: OrderRow
) {
  const { paymentGateway, clock } = context;
  const payment = await paymentGateway.cancelPayment(getPaymentRef(order));
  const deadline = addMilliseconds(order.expiresAt, LOST_REQUEST_TIMEOUT_MS);
  if (payment) {
    await applyPayment(context, fulfilment, payment);
  } else if (clock.getCurrentTime() >= deadline) {
    await runInScope(context, scope => stopOrderChecks(scope, order.id));
  }
}

export async function reconcileOrder(
  context: PaymentContext,
  fulfilment: OrderFulfilment,
  orderId: string
): Promise<void> {
  const order = await getOrderById(context.database, orderId);
  if (!order.nextCheckAt) return;

  if (order.status === 'failed') {
    await checkFailedOrder(context, fulfilment, order);
  } else if (context.clock.getCurrentTime() >= order.expiresAt) {
    await cancelOrder(context, fulfilment, order);
  } else {
    await checkOpenOrder(context, fulfilment, order);
  }
}
