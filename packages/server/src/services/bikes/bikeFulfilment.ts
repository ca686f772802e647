// A ride is paid after it ends, so a payment result changes only what is owed.
import type { Transaction } from '../../db/database.js';
import type { RidePaymentStatus } from '../../db/tables/bike.js';
import type { OrderFulfilment } from '../orders/OrderFulfilment.js';

async function setPaymentStatus(
  transaction: Transaction,
  orderId: string,
  paymentStatus: RidePaymentStatus
): Promise<void> {
  await transaction
    .updateTable('bikeRides')
    .set({ paymentStatus })
    .where('orderId', '=', orderId)
    .execute();
}

export const bikeFulfilment: OrderFulfilment = {
  async fulfilOrder({ transaction }, order) {
    await setPaymentStatus(transaction, order.id, 'paid');
    return 'fulfilled';
  },
  releaseOrder: ({ transaction }, order) =>
    setPaymentStatus(transaction, order.id, 'unpaid'),
  // A refund appears on the receipt and does not make the ride owed again.
  applyRefund: () => Promise.resolve(),
};
