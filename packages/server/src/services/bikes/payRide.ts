import type { Transaction } from '../../db/database.js';
import type { BikeRideRow } from '../../db/tables/bike.js';
import { ConflictError } from '../../errors/ApiError.js';
import type { PaymentContext } from '../orders/OrderFulfilment.js';
import { getOrder } from '../orders/orderQueries.js';
import { placeOrder, type RiderPayment } from '../orders/placeOrder.js';
import { bikeFulfilment } from './bikeFulfilment.js';
import { buildRideOrder } from './rideOrder.js';
import { getUserRide, updateRide } from './rideQueries.js';

async function assertRidePayable(
  transaction: Transaction,
  { id, userId, orderId, paymentStatus }: BikeRideRow
): Promise<void> {
  const order = orderId ? await getOrder(transaction, userId, orderId) : null;
  if (order?.status === 'created') {
    throw new ConflictError(
      'ride_payment_pending',
      `Order ${order.id} of ride ${id} is still open`
    );
  }
  if (paymentStatus !== 'unpaid') {
    throw new ConflictError(
      'ride_not_payable',
      `Ride ${id} has paymentStatus ${paymentStatus}, expected unpaid`
    );
  }
}

/** Collects an unpaid ride from the card that the rider chose. */
export function payRide(
  context: PaymentContext,
  payment: RiderPayment,
  rideId: string
) {
  return placeOrder(context, {
    payment,
    parameters: { action: 'pay_ride', rideId },
    fulfilment: bikeFulfilment,
    async prepareOrder({ transaction }) {
      const ride = await getUserRide(transaction, payment.userId, rideId);
      await assertRidePayable(transaction, ride);
      return {
        ...buildRideOrder(ride),
        reserveItems: order =>
          updateRide(transaction, rideId, { orderId: order.id }),
      };
    },
  });
}
