import type { Transaction } from '../../db/database.js';
import { ConflictError } from '../../errors/ApiError.js';
import { findUsableCard } from '../cards/cards.js';
import type { ServiceContext } from '../context.js';
import { runInScope } from '../orders/runInScope.js';
import { lockActiveUser } from '../users/userLocks.js';
import { updatePriceAnnouncement } from './subscriptionMaintenance.js';
import { assertRenewable } from './subscriptionOrders.js';
import {
  getSubscription,
  getToday,
  updateSubscription,
} from './subscriptionQueries.js';

export function cancelRenewal(
  context: ServiceContext,
  userId: string,
  subscriptionId: string
): Promise<void> {
  return runInScope(context, async ({ transaction }) => {
    await lockActiveUser(transaction, userId);
    const { id } = await getSubscription(transaction, userId, subscriptionId);
    await updateSubscription(transaction, id, { autoRenew: false });
  });
}

export function resumeRenewal(
  context: ServiceContext,
  userId: string,
  id: string
): Promise<void> {
  return runInScope(context, async scope => {
    const { transaction, now } = scope;
    await lockActiveUser(transaction, userId);
    const subscription = await getSubscription(transaction, userId, id);
    assertRenewable(subscription, getToday(scope));
    if (!(await findUsableCard(transaction, userId, now))) {
      throw new ConflictError(
        'card_required',
        `Renewal of subscription ${id} needs an unexpired saved card`
      );
    }
    await updateSubscription(transaction, id, { autoRenew: true });
    await updatePriceAnnouncement(scope, subscription);
  });
}

/** The caller holds the user's lock. Paid days are kept. */
export async function stopAllRenewals(
  transaction: Transaction,
  userId: string
): Promise<void> {
  await transaction
    .updateTable('subscriptions')
    .set({ autoRenew: false })
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'active', 'past_due'])
    .execute();
}
