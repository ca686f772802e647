// Every way out of the `created` status. Each runs under the order's row lock and
// is idempotent, so results may arrive repeatedly, late and in any order.
import { sql } from 'kysely';
import { getFirstRow, prepareQuery } from '../../db/preparedQueries.js';
import type { OrderFailureReason, OrderRow } from '../../db/tables/payment.js';
import type { GatewayPayment } from '../../integrations/payments/PaymentGateway.js';
import type { ServiceContext } from '../context.js';
import type { OrderFulfilment, OrderScope } from './OrderFulfilment.js';
import { lockOrder, lockOrderOfPayment } from './orderLocks.js';
import { updateOrder } from './orderQueries.js';
import { refundFailedOrder } from './refunds.js';
import { runInScope } from './runInScope.js';

interface Transition {
  scope: OrderScope;
  fulfilment: OrderFulfilment;
  order: OrderRow;
}

const CLOSED_ORDER_COLUMNS = {
  paymentMethodId: null,
  pageOptions: null,
  challengeUrl: null,
};

export function getCancellationReason(order: OrderRow, now: Date) {
  return now >= order.expiresAt ? 'expired' : 'cancelled';
}

function hasOrderAmount(payment: GatewayPayment, order: OrderRow): boolean {
  return (
    payment.amountMinor === order.amountMinor &&
    payment.currency === order.currency
  );
}

async function markFailed(
  { scope, fulfilment, order }: Transition,
  failureReason: OrderFailureReason
): Promise<OrderRow> {
  if (order.status !== 'created') return order;
  const failedOrder = await updateOrder(scope.transaction, order.id, {
    ...CLOSED_ORDER_COLUMNS,
    status: 'failed',
    failureReason,
  });
  await fulfilment.releaseOrder(scope, failedOrder);
  return failedOrder;
}

const updateToPaid = prepareQuery<{ orderId: string; now: Date }>()(
  (database, bindValue) =>
    database
      .updateTable('orders')
      .set({
        ...CLOSED_ORDER_COLUMNS,
        status: 'paid',
        chargedMinor: sql`amount_minor`,
        receiptNumber: sql`nextval('receipt_numbers')`,
        paidAt: bindValue('now'),
        nextCheckAt: null,
      })
      .where('id', '=', bindValue('orderId'))
      .returningAll()
);

async function markPaid({ scope, order }: Transition): Promise<OrderRow> {
  const values = { orderId: order.id, now: scope.now };
  return getFirstRow(await updateToPaid(scope.transaction, values));
}

/** Captured money either buys the order or is refunded, in this one transaction. */
async function applySuccess(
  transition: Transition,
  payment: GatewayPayment
): Promise<OrderRow> {
  const { scope, fulfilment, order } = transition;
  if (order.chargedMinor > 0) return order;

  if (order.status === 'created' && hasOrderAmount(payment, order)) {
    const result = await fulfilment.fulfilOrder(scope, order);
    if (result === 'fulfilled') return markPaid(transition);
  }
  await markFailed(transition, 'not_fulfilled');
  await refundFailedOrder(scope, order, payment.amountMinor);
  return stopOrderChecks(scope, order.id);
}

async function applyFailure(
  transition: Transition,
  failureReason: OrderFailureReason
): Promise<OrderRow> {
  const order = await markFailed(transition, failureReason);
  return order.nextCheckAt
    ? stopOrderChecks(transition.scope, order.id)
    : order;
}

async function applyChallenge(
  { scope, order }: Transition,
  challengeUrl: string
): Promise<OrderRow> {
  const hasChanged =
    order.status === 'created' && order.challengeUrl !== challengeUrl;
  return hasChanged
    ? updateOrder(scope.transaction, order.id, { challengeUrl })
    : order;
}

function applyState(transition: Transition, payment: GatewayPayment) {
  const { order, scope } = transition;
  switch (payment.status) {
    case 'succeeded':
      return applySuccess(transition, payment);
    case 'failed':
      return applyFailure(transition, payment.declineReason);
    case 'cancelled':
      return applyFailure(transition, getCancellationReason(order, scope.now));
    case 'requires_challenge':
      return applyChallenge(transition, payment.challengeUrl);
    case 'processing':
      // The event may be older than a challenge that the rider is answering.
      return order;
  }
}

/** An erased rider's order keeps its reference only for as long as it is checked. */
export function stopOrderChecks(
  { transaction }: OrderScope,
  orderId: string
): Promise<OrderRow> {
  return updateOrder(transaction, orderId, {
    nextCheckAt: null,
    providerRef: sql`case when user_id is not null then provider_ref end`,
  });
}

/** Applies what the gateway reports. Returns undefined if no order has the reference. */
export function applyPayment(
  context: ServiceContext,
  fulfilment: OrderFulfilment,
  payment: GatewayPayment
): Promise<OrderRow | undefined> {
  return runInScope(context, async scope => {
    const order = await lockOrderOfPayment(
      scope.transaction,
      payment.paymentRef
    );
    if (!order) return undefined;

    if (!hasOrderAmount(payment, order)) {
      context.logger.error(
        `Order ${order.id} has amountMinor ${order.amountMinor} ${order.currency}; the gateway reports ${payment.amountMinor} ${payment.currency}`
      );
    }
    return applyState({ scope, fulfilment, order }, payment);
  });
}

/** Fails an order without the gateway's agreement, so reconciliation keeps checking it. */
export function failOpenOrder(
  context: ServiceContext,
  fulfilment: OrderFulfilment,
  orderId: string,
  failureReason: OrderFailureReason
): Promise<OrderRow> {
  return runInScope(context, async scope => {
    const order = await lockOrder(scope.transaction, orderId);
    return markFailed({ scope, fulfilment, order }, failureReason);
  });
}
