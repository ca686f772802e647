// What the payment sheet does with an order of any type.
import { NotFoundError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import { cancelOrder } from '../orders/cancelOrder.js';
import type { PaymentContext } from '../orders/OrderFulfilment.js';
import {
  describeOrder,
  findOrderByKey,
  getOrder,
} from '../orders/orderQueries.js';
import { requestOrderCheck } from '../orders/reconciliation.js';
import { orderFulfilment } from './orderFulfilment.js';

export async function pollOrder(
  context: ServiceContext,
  userId: string,
  orderId: string
) {
  const order = await getOrder(context.database, userId, orderId);
  await requestOrderCheck(context, order);
  return describeOrder(order);
}

export async function pollOrderByKey(
  context: ServiceContext,
  userId: string,
  idempotencyKey: string
) {
  const order = await findOrderByKey(context.database, userId, idempotencyKey);
  if (!order) {
    throw new NotFoundError('not_found', 'No order has this Idempotency-Key');
  }
  await requestOrderCheck(context, order);
  return describeOrder(order);
}

export async function cancelRiderOrder(
  context: PaymentContext,
  userId: string,
  orderId: string
) {
  const order = await getOrder(context.database, userId, orderId);
  return describeOrder(await cancelOrder(context, orderFulfilment, order));
}
