import type { UpdateObject } from 'kysely';
import type { Database } from '../../db/database.js';
import { fetchPage, type Cursor } from '../../db/pagination.js';
import type { Schema } from '../../db/schema.js';
import type { OrderRow } from '../../db/tables/payment.js';
import { NotFoundError } from '../../errors/ApiError.js';
import { formatReceiptNumber } from './receiptNumbers.js';

function selectOrders(database: Database, userId: string) {
  return database.selectFrom('orders').selectAll().where('userId', '=', userId);
}

export function getOrder(
  database: Database,
  userId: string,
  orderId: string
): Promise<OrderRow> {
  return selectOrders(database, userId)
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', `Order ${orderId} not found`)
    );
}

/** For jobs and operator commands. A rider's request uses `getOrder`. */
export function getOrderById(
  database: Database,
  orderId: string
): Promise<OrderRow> {
  return database
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
}

export function findOrderByKey(
  database: Database,
  userId: string,
  idempotencyKey: string
): Promise<OrderRow | undefined> {
  return selectOrders(database, userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

export function listOpenOrders(
  database: Database,
  userId: string
): Promise<OrderRow[]> {
  return selectOrders(database, userId)
    .where('status', '=', 'created')
    .orderBy('createdAt')
    .execute();
}

export async function listOrders(
  database: Database,
  userId: string,
  { hasReceipt, cursor }: { hasReceipt?: boolean; cursor?: Cursor }
) {
  const query = selectOrders(database, userId).$if(
    hasReceipt !== undefined,
    orders => orders.where('receiptNumber', hasReceipt ? 'is not' : 'is', null)
  );
  const page = await fetchPage(query, {
    cursor,
    timeColumn: 'createdAt',
    idColumn: 'id',
    getTime: order => order.createdAt,
  });
  return { ...page, items: page.items.map(describeOrder) };
}

export function updateOrder(
  database: Database,
  orderId: string,
  changes: UpdateObject<Schema, 'orders'>
): Promise<OrderRow> {
  return database
    .updateTable('orders')
    .set(changes)
    .where('id', '=', orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getPaymentRef({ id, providerRef }: OrderRow): string {
  if (!providerRef) throw new Error(`Order ${id} has an erased providerRef`);
  return providerRef;
}

export function describeOrder(order: OrderRow) {
  const { receiptNumber } = order;
  return {
    id: order.id,
    type: order.type,
    status: order.status,
    amountMinor: order.amountMinor,
    refundedMinor: order.refundedMinor,
    currency: order.currency,
    lines: order.lines,
    details: order.details,
    failureReason: order.failureReason,
    challengeUrl: order.challengeUrl,
    receiptNumber: receiptNumber ? formatReceiptNumber(receiptNumber) : null,
    createdAt: order.createdAt,
    expiresAt: order.expiresAt,
    paidAt: order.paidAt,
  };
}
