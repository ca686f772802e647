import type { OrderRow } from '../../db/tables/payment.js';
import type { OrderFulfilment, PaymentContext } from './OrderFulfilment.js';
import { getPaymentRef } from './orderQueries.js';
import {
  applyPayment,
  failOpenOrder,
  getCancellationReason,
} from './orderTransitions.js';

/**
 * Closes an open order. It is paid if the gateway has already captured the
 * money; otherwise it fails, also when the gateway does not answer.
 */
export async function cancelOrder(
  context: PaymentContext,
  fulfilment: OrderFulfilment,
  order: OrderRow
): Promise<OrderRow> {
  if (order.status !== 'created') return order;

  const payment = await context.paymentGateway
    .cancelPayment(getPaymentRef(order))
    .catch((error: unknown) => {
      context.logger.warn(
        { err: error },
        `cancelPayment failed for order ${order.id}`
      );
    });
  if (payment) await applyPayment(context, fulfilment, payment);

  const reason = getCancellationReason(order, context.clock.getCurrentTime());
  return failOpenOrder(context, fulfilment, order.id, reason);
}
