// Every way out of the `created` status. Each runs under the order's row lock and
// is idempotent, so results may arrive repeatedly, late and in any order.
import { sql } from 'kysely';
import { prepareQuery } from '../../db/preparedQueries.js';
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

const markPaid = prepareQuery<{ orderId: string; now: Date }>()(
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
);

/** Captured money either buys the order or is refunded, in this one transaction. */
async function applySuccess(transition: Transition, payment: GatewayPayment) {
  const { scope, fulfilment, order } = transition;
  if (order.chargedMinor > 0) return;

  const isFulfilled =
    order.status === 'created' &&
    hasOrderAmount(payment, order) &&
    (await fulfilment.fulfilOrder(scope, order)) === 'fulfilled';
  if (isFulfilled) {
    await markPaid(scope.transaction, { orderId: order.id, now: scope.now });
  } else {
    await markFailed(transition, 'not_fulfilled');
    await refundFailedOrder(scope, order, payment.amountMinor);
    await stopOrderChecks(scope, order.id);
  }
}

async function applyFailure(
  transition: Transition,
  reason: OrderFailureReason
) {
  await markFailed(transition, reason);
  await stopOrderChecks(transition.scope, transition.order.id);
}

async function applyChallenge(
  { scope, order }: Transition,
  challengeUrl: string
) {
  if (order.status === 'created' && order.challengeUrl !== challengeUrl) {
    await updateOrder(scope.transaction, order.id, { challengeUrl });
  }
}

async function applyState(transition: Transition, payment: GatewayPayment) {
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
      return;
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

/** Applies what the gateway reports. A payment that no order has is ignored. */
export function applyPayment(
  context: ServiceContext,
  fulfilment: OrderFulfilment,
  payment: GatewayPayment
): Promise<void> {
  return runInScope(context, async scope => {
    const order = await lockOrderOfPayment(
      scope.transaction,
      payment.paymentRef
    );
    if (!order) return;

    if (!hasOrderAmount(payment, order)) {
      context.logger.error(
        `Order ${order.id} has amountMinor ${order.amountMinor} ${order.currency}; the gateway reports ${payment.amountMinor} ${payment.currency}`
      );
    }
    await applyState({ scope, fulfilment, order }, payment);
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
