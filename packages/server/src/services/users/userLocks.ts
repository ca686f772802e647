// The user's row is the lock that makes a purchase and a deletion request exclusive.
import type { Transaction } from '../../db/database.js';
import type { UserRow } from '../../db/tables/account.js';
import { ForbiddenError } from '../../errors/ApiError.js';

export function assertNoPendingDeletion({
  deletionRequestedAt,
}: Pick<UserRow, 'deletionRequestedAt'>): void {
  if (deletionRequestedAt) {
    throw new ForbiddenError(
      'deletion_pending',
      `The account has a deletion request since ${deletionRequestedAt.toISOString()}`
    );
  }
}

/** Serialises one user's transactions. Take it before any other row lock. */
export function lockUser(
  transaction: Transaction,
  userId: string
): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** The first statement of a transaction that starts an order, session or ride. */
export async function lockActiveUser(
  transaction: Transaction,
  userId: string
): Promise<UserRow> {
  const user = await lockUser(transaction, userId);
  assertNoPendingDeletion(user);
  return user;
}
