import type { UserRow } from '../../db/tables/account.js';
import { removeAllCards } from '../cards/removeCards.js';
import type { ServiceContext } from '../context.js';
import type { TransactionScope } from '../orders/OrderFulfilment.js';
import { runInScope } from '../orders/runInScope.js';
import { stopAllRenewals } from '../subscriptions/autoRenewal.js';
import { updateUser } from '../users/profile.js';
import { consumeEmailLink, deleteEmailLinks } from './emailLinks.js';
import { createSession, revokeUserSessions } from './sessions.js';

/**
 * Whoever signed up with an unconfirmed address may not own it. They lose
 * access, and neither person's card pays for the other.
 */
async function resetCredentials(
  scope: TransactionScope,
  userId: string
): Promise<UserRow> {
  const { transaction, now } = scope;
  await revokeUserSessions(transaction, userId);
  await deleteEmailLinks(transaction, userId);
  await removeAllCards(scope, userId);
  await stopAllRenewals(transaction, userId);
  return updateUser(transaction, userId, {
    passwordHash: null,
    pendingEmail: null,
    emailConfirmedAt: now,
  });
}

export function signInWithLink(context: ServiceContext, token: string) {
  return runInScope(context, async scope => {
    const { transaction, now } = scope;
    const { user } = await consumeEmailLink(transaction, {
      token,
      purpose: 'sign_in',
      now,
    });
    const credentialsReset = user.emailConfirmedAt === null;
    const confirmedUser = credentialsReset
      ? await resetCredentials(scope, user.id)
      : user;
    const grant = await createSession(transaction, confirmedUser, 'link', now);
    return { grant, credentialsReset };
  });
}
