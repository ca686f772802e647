import type { OrderRow } from '../../db/tables/payment.js';
import { GatewayUnavailableError } from '../../integrations/payments/gatewayErrors.js';
import type {
  GatewayPayment,
  PaymentRequest,
} from '../../integrations/payments/PaymentGateway.js';
import type { Card } from '../cards/cards.js';
import type { OrderFulfilment, PaymentContext } from './OrderFulfilment.js';
import { getOrderById, getPaymentRef } from './orderQueries.js';
import { applyPayment, failOpenOrder } from './orderTransitions.js';

export function buildPaymentRequest(
  order: OrderRow,
  card: Card
): PaymentRequest {
  return {
    paymentRef: getPaymentRef(order),
    customerRef: card.customerRef,
    cardRef: card.providerRef,
    amountMinor: order.amountMinor,
    currency: order.currency,
    pageOptions: order.pageOptions ?? undefined,
  };
}

/** Charges a stored order. An unknown outcome leaves it open for reconciliation. */
export async function submitRiderPayment(
  context: PaymentContext,
  fulfilment: OrderFulfilment,
  { order, card }: { order: OrderRow; card: Card }
): Promise<OrderRow> {
  const request = buildPaymentRequest(order, card);
  let payment: GatewayPayment;
  try {
    payment = await context.paymentGateway.createPayment(request);
  } catch (error) {
    context.logger.warn(
      { err: error },
      `createPayment failed for order ${order.id}`
    );
    return error instanceof GatewayUnavailableError
      ? failOpenOrder(context, fulfilment, order.id, 'gateway_unavailable')
      : order;
  }

  if (payment.status === 'processing') return order;
  await applyPayment(context, fulfilment, payment);
  return getOrderById(context.database, order.id);
}
