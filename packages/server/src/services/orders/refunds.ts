// A refund is owed once its row commits; `refundDelivery` then sends it.
import type { OrderRow, RefundReason } from '../../db/tables/payment.js';
import { generateProviderRef } from '../../integrations/payments/providerRefs.js';
import { buildRefundMail } from '../../views/mails/paymentMails.js';
import { queueMail } from '../mail/mailQueue.js';
import { getUser } from '../users/profile.js';
import type { TransactionScope } from './OrderFulfilment.js';
import { lockOrder } from './orderLocks.js';
import { getPaymentRef, updateOrder } from './orderQueries.js';
import { enqueueRefund } from './refundDelivery.js';

interface NewRefund {
  orderId: string;
  /** At most `chargedMinor - refundedMinor` of the order; a constraint holds this. */
  amountMinor: number;
  reason: RefundReason;
}

/** Returns the updated order. A paid order becomes `refunded` once nothing is left. */
export async function requestRefund(
  { transaction, now }: TransactionScope,
  newRefund: NewRefund
): Promise<OrderRow> {
  const order = await lockOrder(transaction, newRefund.orderId);
  const refund = await transaction
    .insertInto('refunds')
    .values({
      ...newRefund,
      status: 'pending',
      providerRef: generateProviderRef('refund'),
      paymentRef: getPaymentRef(order),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueRefund(transaction, refund.id);

  const refundedMinor = order.refundedMinor + newRefund.amountMinor;
  const isFullyRefunded =
    order.status === 'paid' && refundedMinor === order.chargedMinor;
  return updateOrder(transaction, order.id, {
    refundedMinor,
    status: isFullyRefunded ? 'refunded' : order.status,
  });
}

/** Like `requestRefund`, for a refund that the rider does not see happen. */
export async function requestRefundWithMail(
  scope: TransactionScope,
  newRefund: NewRefund
): Promise<OrderRow> {
  const order = await requestRefund(scope, newRefund);
  if (order.userId) {
    const user = await getUser(scope.transaction, order.userId);
    const mail = buildRefundMail(user.language, order, newRefund.amountMinor);
    await queueMail(scope.transaction, user, mail);
  }
  return order;
}

/** Records money that was captured for a failed order, and returns all of it. */
export async function refundFailedOrder(
  scope: TransactionScope,
  order: OrderRow,
  chargedMinor: number
): Promise<void> {
  await updateOrder(scope.transaction, order.id, { chargedMinor });
  await requestRefundWithMail(scope, {
    orderId: order.id,
    amountMinor: chargedMinor,
    reason: 'order_failed',
  });
}
