import type { OrderRow } from '../../db/tables/payment.js';
import type { ProductRow } from '../../db/tables/ticket.js';
import type { OrderScope, PaymentContext } from '../orders/OrderFulfilment.js';
import {
  placeOrder,
  type OrderDraft,
  type RiderPayment,
} from '../orders/placeOrder.js';
import { assertOnSale } from '../products/products.js';
import { ticketFulfilment } from './ticketFulfilment.js';

interface TicketPurchase {
  payment: RiderPayment;
  product: ProductRow;
  quantity: number;
}

function prepareTicketOrder(
  { transaction, now }: OrderScope,
  { payment, product, quantity }: TicketPurchase
): OrderDraft {
  assertOnSale(product);
  const { name, priceMinor, validityMinutes } = product;
  if (!validityMinutes) {
    throw new Error(`Product ${product.id} has no validityMinutes`);
  }
  const buildTicket = (orderId: string) => ({
    userId: payment.userId,
    orderId,
    productId: product.id,
    status: 'pending' as const,
    priceMinor,
    validityMinutes,
    purchasedAt: now,
  });
  return {
    type: 'ticket',
    lines: [{ description: name, quantity, unitPriceMinor: priceMinor }],
    reserveItems: order =>
      transaction
        .insertInto('tickets')
        .values(Array.from({ length: quantity }, () => buildTicket(order.id)))
        .execute(),
  };
}

export function purchaseTickets(
  context: PaymentContext,
  purchase: TicketPurchase
): Promise<OrderRow> {
  const { payment, product, quantity } = purchase;
  return placeOrder(context, {
    payment,
    parameters: { action: 'buy_tickets', productId: product.id, quantity },
    fulfilment: ticketFulfilment,
    prepareOrder: scope => prepareTicketOrder(scope, purchase),
  });
}
