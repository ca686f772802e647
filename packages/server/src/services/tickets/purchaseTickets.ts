import { sql } from 'kysely';
import { prepareQuery } from '../../db/preparedQueries.js';
import type { OrderRow } from '../../db/tables/payment.js';
import type { ProductRow, TicketRow } from '../../db/tables/ticket.js';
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

const TICKET_COLUMNS = [
  'userId',
  'orderId',
  'productId',
  'priceMinor',
  'validityMinutes',
  'purchasedAt',
] as const;

const insertPendingTickets = prepareQuery<
  Pick<TicketRow, (typeof TICKET_COLUMNS)[number]> & { quantity: number }
>()((database, bindValue) =>
  database
    .insertInto('tickets')
    .columns([...TICKET_COLUMNS, 'status'])
    .expression(
      sql`select ${sql.join(TICKET_COLUMNS.map(bindValue))}, 'pending'
        from generate_series(1, ${bindValue('quantity')})`
    )
);

function prepareTicketOrder(
  { transaction, now }: OrderScope,
  { payment, product, quantity }: TicketPurchase
): OrderDraft {
  assertOnSale(product);
  const { name, priceMinor, validityMinutes } = product;
  if (!validityMinutes) {
    throw new Error(`Product ${product.id} has no validityMinutes`);
  }
  return {
    type: 'ticket',
    lines: [{ description: name, quantity, unitPriceMinor: priceMinor }],
    reserveItems: order =>
      insertPendingTickets(transaction, {
        userId: payment.userId,
        orderId: order.id,
        productId: product.id,
        priceMinor,
        validityMinutes,
        purchasedAt: now,
        quantity,
      }),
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
