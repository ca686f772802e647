import type { Transaction } from '../../db/database.js';
import { getFirstRow, prepareQuery } from '../../db/preparedQueries.js';
import type { OrderRow } from '../../db/tables/payment.js';

/** The subquery locks the user before the outer query locks the order. */
function prepareLockQuery(column: 'id' | 'providerRef') {
  return prepareQuery<{ value: string }>()((database, bindValue) =>
    database
      .selectFrom('orders')
      .selectAll()
      .select(builder =>
        builder
          .selectFrom('users')
          .select('users.id')
          .whereRef('users.id', '=', 'orders.userId')
          .forNoKeyUpdate()
          .as('lockedUserId')
      )
      .where(column, '=', bindValue('value'))
      .forNoKeyUpdate()
  );
}

const lockById = prepareLockQuery('id');
const lockByProviderRef = prepareLockQuery('providerRef');

export async function lockOrderOfPayment(
  transaction: Transaction,
  paymentRef: string
): Promise<OrderRow | undefined> {
  const [order] = await lockByProviderRef(transaction, { value: paymentRef });
  return order;
}

export async function lockOrder(
  transaction: Transaction,
  orderId: string
): Promise<OrderRow> {
  return getFirstRow(await lockById(transaction, { value: orderId }));
}
