import type { OrderRow } from '../../db/tables/payment.js';
import { BadRequestError } from '../../errors/ApiError.js';
import type { RiderPayment } from '../orders/placeOrder.js';
import { getProduct } from '../products/products.js';
import type { BillingContext } from '../subscriptions/subscriptionBilling.js';
import { purchaseTickets } from '../tickets/purchaseTickets.js';

export async function purchaseProduct(
  context: BillingContext,
  payment: RiderPayment,
  { productId, quantity }: { productId: string; quantity: number }
): Promise<OrderRow> {
  const product = await getProduct(context.database, productId);
  if (product.kind !== 'subscription') {
    return purchaseTickets(context, { payment, product, quantity });
  }
  if (quantity !== 1) {
    throw new BadRequestError(
      'invalid_request',
      `quantity is ${quantity}; subscription ${productId} takes quantity 1`
    );
  }
  return context.subscriptionBilling.startSubscription(product, payment);
}
