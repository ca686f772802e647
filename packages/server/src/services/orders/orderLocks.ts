import type { Transaction } from '../../db/database.js';
import type { OrderRow } from '../../db/tables/payment.js';

/** Locks the order's user, unless erased, and then the order. */
export async function findAndLockOrder(
  transaction: Transaction,
  column: 'id' | 'providerRef',
  value: string
): Promise<OrderRow | undefined> {
  const orderQuery = transaction.selectFrom('orders').where(column, '=', value);
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', orderQuery.select('userId'))
    .forNoKeyUpdate()
    .execute();
  return orderQuery.selectAll().forNoKeyUpdate().executeTakeFirst();
}

export async function lockOrder(
  transaction: Transaction,
  orderId: string
): Promise<OrderRow> {
  const order = await findAndLockOrder(transaction, 'id', orderId);
  if (!order) throw new Error(`Order ${orderId} does not exist`);
  return order;
}
