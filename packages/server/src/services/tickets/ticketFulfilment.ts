import { sql } from 'kysely';
import { prepareQuery } from '../../db/preparedQueries.js';
import type { OrderRow } from '../../db/tables/payment.js';
import type { OrderFulfilment } from '../orders/OrderFulfilment.js';

const activateTickets = prepareQuery<{ orderId: string; now: Date }>()(
  (database, bindValue) =>
    database
      .updateTable('tickets')
      .set({
        status: 'active',
        purchasedAt: bindValue('now'),
        validFrom: bindValue('now'),
        validUntil: sql`${bindValue('now')}::timestamptz + make_interval(mins => validity_minutes)`,
      })
      .where('orderId', '=', bindValue('orderId'))
);

function countRefundedTickets({ lines: [line], refundedMinor }: OrderRow) {
  return line ? Math.floor(refundedMinor / line.unitPriceMinor) : 0;
}

export const ticketFulfilment: OrderFulfilment = {
  /** Validity starts when the payment is confirmed. */
  async fulfilOrder({ transaction, now }, order) {
    await activateTickets(transaction, { orderId: order.id, now });
    return 'fulfilled';
  },

  async releaseOrder({ transaction }, order) {
    await transaction
      .deleteFrom('tickets')
      .where('orderId', '=', order.id)
      .execute();
  },

  /** Revokes one ticket for each whole ticket price that has been refunded. */
  async applyRefund({ transaction }, order) {
    const refundedTickets = transaction
      .selectFrom('tickets')
      .select('id')
      .where('orderId', '=', order.id)
      .orderBy('id', 'desc')
      .limit(countRefundedTickets(order));
    await transaction
      .updateTable('tickets')
      .set({ status: 'refunded' })
      .where('id', 'in', refundedTickets)
      .execute();
  },
};
