// Erases riders whose deletion request is due. Each rider is one transaction
// with no network call, so a crash or a gateway outage leaves nothing half done.
import { addMilliseconds } from '../../helpers/time.js';
import type { ServiceContext } from '../context.js';
import { erasePaymentData } from '../orders/erasePaymentData.js';
import type { OrderScope } from '../orders/OrderFulfilment.js';
import { runInScope } from '../orders/runInScope.js';
import { ERASURE_DELAY_MS } from '../users/profile.js';
import type { Database } from '../../db/database.js';

/**
 * The tables whose rows stay for accounting, each with its anonymisation. Every
 * other table that refers to `users` must do so with ON DELETE CASCADE.
 */
export const ANONYMISATION_RULES = { orders: erasePaymentData };

function selectDueUsers(database: Database, now: Date) {
  return database
    .selectFrom('users')
    .select('id')
    .where(
      'deletionRequestedAt',
      '<=',
      addMilliseconds(now, -ERASURE_DELAY_MS)
    );
}

async function eraseUser(scope: OrderScope, userId: string): Promise<void> {
  const { transaction, now } = scope;
  // Checked again under the lock, as the request may have just been withdrawn.
  const user = await selectDueUsers(transaction, now)
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return;

  for (const anonymiseRows of Object.values(ANONYMISATION_RULES)) {
    await anonymiseRows(scope, userId);
  }
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

/** One rider's failure is logged and does not stop the others; the next run retries it. */
export async function eraseDueUsers(context: ServiceContext): Promise<void> {
  const { database, clock, logger } = context;
  const users = await selectDueUsers(
    database,
    clock.getCurrentTime()
  ).execute();
  for (const { id } of users) {
    await runInScope(context, scope => eraseUser(scope, id)).catch(
      (error: unknown) => {
        logger.error({ err: error }, `Erasure of user ${id} failed`);
      }
    );
  }
}
