import type { Database } from '../../db/database.js';
import type { UserRow } from '../../db/tables/account.js';
import { addMilliseconds, DAY_MS } from '../../helpers/time.js';

/** Leaves time for retries inside the 30 days that riders are promised. */
export const ERASURE_DELAY_MS = 14 * DAY_MS;

export function getErasureTime(deletionRequestedAt: Date): Date {
  return addMilliseconds(deletionRequestedAt, ERASURE_DELAY_MS);
}

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function findUserByEmail(
  database: Database,
  email: string
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

export function updateUser(
  database: Database,
  userId: string,
  changes: Partial<UserRow>
): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return getUser(database, userId);
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function describeUser(user: UserRow) {
  return {
    id: user.id,
    name: user.name,
    email: user.email,
    isEmailConfirmed: user.emailConfirmedAt !== null,
    pendingEmail: user.pendingEmail,
    phone: user.phone,
    hasPassword: user.passwordHash !== null,
    theme: user.theme,
    language: user.language,
    createdAt: user.createdAt,
    deletionRequestedAt: user.deletionRequestedAt,
    erasureAt:
      user.deletionRequestedAt && getErasureTime(user.deletionRequestedAt),
  };
}
