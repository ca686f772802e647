import { sql } from 'kysely';
import { expect } from 'vitest';
import { lockUser } from '../../src/services/users/userLocks.js';
import { deliverWebhooks, purchaseProduct } from '../support/payments.js';
import { it } from './fixtures.js';

async function countBlockedConnections({ database }) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

it('locks the user before the order when it applies a payment', async ({
  server,
  payer,
}) => {
  await purchaseProduct(payer);
  const transaction = await server.database.startTransaction().execute();
  await lockUser(transaction, payer.id);
  const delivery = deliverWebhooks(server);
  await expect
    .poll(() => countBlockedConnections(server), { timeout: 30_000 })
    .toBe(1);

  const unlockedOrders = await transaction
    .selectFrom('orders')
    .select('status')
    .forUpdate()
    .skipLocked()
    .execute();
  await transaction.commit().execute();
  await delivery;

  expect(unlockedOrders).toEqual([{ status: 'created' }]);
});
