// The operator's refund: returns the money and revokes what it bought.
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import type { OrderRow } from '../../db/tables/payment.js';
import { OperatorError } from '../../errors/OperatorError.js';
import { lockOrder } from '../orders/orderLocks.js';
import { parseReceiptNumber } from '../orders/receiptNumbers.js';
import { requestRefundWithMail } from '../orders/refunds.js';
import { orderFulfilment } from './orderFulfilment.js';

interface OperatorRefund {
  /** An order id or a receipt number. */
  reference: string;
  /** Defaults to all that is not yet refunded. */
  amountMinor?: number;
  now: Date;
}

async function resolveOrderId(database: Database, reference: string) {
  const query = database.selectFrom('orders').select('id');
  const order = await (
    z.uuid().safeParse(reference).success
      ? query.where('id', '=', reference)
      : query.where('receiptNumber', '=', parseReceiptNumber(reference) ?? null)
  ).executeTakeFirst();
  if (!order) {
    throw new OperatorError(
      `No order has the id or receipt number ${reference}`
    );
  }
  return order.id;
}

function assertRefundable(order: OrderRow, amountMinor: number): void {
  const refundableMinor = order.chargedMinor - order.refundedMinor;
  if (order.status !== 'paid') {
    throw new OperatorError(
      `Order ${order.id} has status ${order.status}, expected paid`
    );
  }
  if (!order.providerRef) {
    throw new OperatorError(
      `Order ${order.id} has no payment reference, because its rider was erased`
    );
  }
  if (amountMinor < 1 || amountMinor > refundableMinor) {
    throw new OperatorError(
      `amountMinor ${amountMinor} is outside 1 to ${refundableMinor}, the refundable amount of order ${order.id}`
    );
  }
}

export function refundOrder(
  database: Database,
  refund: OperatorRefund
): Promise<{ order: OrderRow; amountMinor: number }> {
  return database.transaction().execute(async transaction => {
    const scope = { transaction, now: refund.now };
    const orderId = await resolveOrderId(transaction, refund.reference);
    const paidOrder = await lockOrder(transaction, orderId);
    const amountMinor =
      refund.amountMinor ?? paidOrder.chargedMinor - paidOrder.refundedMinor;
    assertRefundable(paidOrder, amountMinor);

    const order = await requestRefundWithMail(scope, {
      orderId,
      amountMinor,
      reason: 'operator',
    });
    await orderFulfilment.applyRefund(scope, order);
    return { order, amountMinor };
  });
}
