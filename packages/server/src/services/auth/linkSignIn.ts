import type { Transaction } from '../../db/database.js';
import type { UserRow } from '../../db/tables/account.js';
import type { ServiceContext } from '../context.js';
import { consumeEmailLink, deleteEmailLinks } from './emailLinks.js';
import { createSession, revokeUserSessions } from './sessions.js';

/**
 * Whoever signed up with an unconfirmed address may not own it. They lose
 * access, and the owner of the address cannot spend from their cards.
 */
async function resetCredentials(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<UserRow> {
  await revokeUserSessions(transaction, userId);
  await deleteEmailLinks(transaction, userId);
  return transaction
    .updateTable('users')
    .set({ passwordHash: null, pendingEmail: null, emailConfirmedAt: now })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function signInWithLink(
  { database, clock }: ServiceContext,
  token: string
) {
  const now = clock.getCurrentTime();
  return database.transaction().execute(async transaction => {
    const { user } = await consumeEmailLink(transaction, {
      token,
      purpose: 'sign_in',
      now,
    });
    const credentialsReset = user.emailConfirmedAt === null;
    const confirmedUser = credentialsReset
      ? await resetCredentials(transaction, user.id, now)
      : user;
    const grant = await createSession(transaction, confirmedUser, 'link', now);
    return { grant, credentialsReset };
  });
}
