// @node-rs/argon2 defaults to argon2id with 19 MiB of memory and two passes.
import { hash, verify } from '@node-rs/argon2';
import type { UserRow } from '../../db/tables/account.js';
import { ForbiddenError } from '../../errors/ApiError.js';
import { addMilliseconds, MINUTE_MS } from '../../helpers/time.js';
import type { ServiceContext } from '../context.js';
import { getUser, updateUser } from '../users/profile.js';
import { lockSessionUser, revokeUserSessions, type Rider } from './sessions.js';
import { countAttempt, resetAttempts } from './throttle.js';

/** After link sign-in, a forgotten password may be replaced for this long. */
const LINK_PRIVILEGE_MS = 30 * MINUTE_MS;

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Throttled per address, and equally slow when there is no password to compare. */
export async function verifyPassword(
  context: ServiceContext,
  { email, passwordHash }: Pick<UserRow, 'email' | 'passwordHash'>,
  password: string
): Promise<boolean> {
  await countAttempt(context, 'password', email);
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const isValid = await verify(passwordHash, password.normalize('NFKC'));
  if (isValid) await resetAttempts(context, 'password', email);
  return isValid;
}

async function isRecentLinkSession(
  { database, clock }: ServiceContext,
  sessionId: string
): Promise<boolean> {
  const oldestTime = addMilliseconds(
    clock.getCurrentTime(),
    -LINK_PRIVILEGE_MS
  );
  const session = await database
    .selectFrom('authSessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('signInMethod', '=', 'link')
    .where('createdAt', '>', oldestTime)
    .executeTakeFirst();
  return session !== undefined;
}

/** Guards a change of credentials against someone who holds an unlocked phone. */
export async function assertCurrentPassword(
  context: ServiceContext,
  rider: Rider,
  currentPassword = ''
): Promise<void> {
  const user = await getUser(context.database, rider.userId);
  if (!user.passwordHash) return;
  if (await isRecentLinkSession(context, rider.sessionId)) return;
  if (await verifyPassword(context, user, currentPassword)) return;
  throw new ForbiddenError(
    'wrong_password',
    'currentPassword is missing or does not match'
  );
}

export async function changePassword(
  context: ServiceContext,
  rider: Rider,
  request: { currentPassword?: string; newPassword: string }
): Promise<UserRow> {
  await assertCurrentPassword(context, rider, request.currentPassword);
  const passwordHash = await hashPassword(request.newPassword);
  const user = await context.database
    .transaction()
    .execute(async transaction => {
      await lockSessionUser(transaction, rider);
      const updatedUser = await updateUser(transaction, rider.userId, {
        passwordHash,
      });
      await revokeUserSessions(transaction, rider.userId, rider.sessionId);
      return updatedUser;
    });
  await resetAttempts(context, 'password', user.email);
  return user;
}
