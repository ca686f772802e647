// The user's row is the lock that makes a purchase and a deletion request exclusive.
import type { Transaction } from '../../db/database.js';
import { getFirstRow, prepareQuery } from '../../db/preparedQueries.js';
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

const selectUserForUpdate = prepareQuery<{ userId: string }>()(
  (database, bindValue) =>
    database
      .selectFrom('users')
      .selectAll()
      .where('id', '=', bindValue('userId'))
      .forNoKeyUpdate()
);

/** Serialises one user's transactions. Take it before any other row lock. */
export async function lockUser(
  transaction: Transaction,
  userId: string
): Promise<UserRow> {
  return getFirstRow(await selectUserForUpdate(transaction, { userId }));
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
