import type { UserRow } from '../../db/tables/account.js';
import { ConflictError, UnauthorizedError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import { findUserByEmail } from '../users/profile.js';
import { lockUser } from '../users/userLocks.js';
import { queueEmailLink } from './emailLinks.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession, type SessionGrant } from './sessions.js';

interface Credentials {
  email: string;
  password: string;
}

type SignUpRequest = Credentials & Pick<UserRow, 'name' | 'language' | 'theme'>;

export async function createAccount(
  { database, clock }: ServiceContext,
  { name, email, password, language, theme }: SignUpRequest
): Promise<SessionGrant> {
  const passwordHash = await hashPassword(password);
  const now = clock.getCurrentTime();
  return database.transaction().execute(async transaction => {
    const user = await transaction
      .insertInto('users')
      .values({ name, email, passwordHash, language, theme, createdAt: now })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) {
      throw new ConflictError('email_taken', 'email already has an account');
    }
    await queueEmailLink(transaction, user, 'confirm_email', now);
    return createSession(transaction, user, 'password', now);
  });
}

function createCredentialsError() {
  return new UnauthorizedError(
    'invalid_credentials',
    'email and password match no account'
  );
}

export async function signInWithPassword(
  context: ServiceContext,
  { email, password }: Credentials
): Promise<SessionGrant> {
  const { database, clock } = context;
  const user = await findUserByEmail(database, email);
  const passwordHash = user?.passwordHash ?? null;
  const isValid = await verifyPassword(
    context,
    { email, passwordHash },
    password
  );
  if (!user || !isValid) throw createCredentialsError();

  return database.transaction().execute(async transaction => {
    // The password may have been changed or removed during verification.
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser.passwordHash !== passwordHash)
      throw createCredentialsError();
    return createSession(
      transaction,
      lockedUser,
      'password',
      clock.getCurrentTime()
    );
  });
}
