// An auth session is one sign-in on one device, with its rotating refresh tokens.
import type { Database, Transaction } from '../../db/database.js';
import { prepareQuery } from '../../db/preparedQueries.js';
import type { SignInMethod, UserRow } from '../../db/tables/account.js';
import { UnauthorizedError } from '../../errors/ApiError.js';
import { generateToken, hashToken } from '../../helpers/secrets.js';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../helpers/time.js';
import type { ServiceContext } from '../context.js';
import { getUser } from '../users/profile.js';
import { lockActiveUser } from '../users/userLocks.js';

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** A refresh whose reply was lost may be repeated for this long. */
const REFRESH_RETRY_WINDOW_MS = 60 * SECOND_MS;

export interface Rider {
  userId: string;
  sessionId: string;
}

export interface SessionGrant {
  sessionId: string;
  refreshToken: string;
  user: UserRow;
}

async function issueRefreshToken(transaction: Transaction, sessionId: string) {
  const refreshToken = generateToken();
  await transaction
    .insertInto('refreshTokens')
    .values({ sessionId, tokenHash: hashToken(refreshToken) })
    .execute();
  return refreshToken;
}

export async function createSession(
  transaction: Transaction,
  user: UserRow,
  signInMethod: SignInMethod,
  now: Date
): Promise<SessionGrant> {
  const { id: sessionId } = await transaction
    .insertInto('authSessions')
    .values({
      userId: user.id,
      signInMethod,
      createdAt: now,
      expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const refreshToken = await issueRefreshToken(transaction, sessionId);
  return { sessionId, refreshToken, user };
}

/** Postpones the idle timeout of the token's session, which also locks that session. */
function prolongSession(
  transaction: Transaction,
  tokenHash: string,
  now: Date
) {
  return transaction
    .updateTable('authSessions')
    .from('refreshTokens')
    .set({ expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS) })
    .whereRef('sessionId', '=', 'authSessions.id')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .returning(['sessionId', 'userId'])
    .executeTakeFirst();
}

/** Returns undefined for a refused token, so that a revocation still commits. */
async function rotateRefreshToken(
  transaction: Transaction,
  refreshToken: string,
  now: Date
): Promise<SessionGrant | undefined> {
  const tokenHash = hashToken(refreshToken);
  const session = await prolongSession(transaction, tokenHash, now);
  if (!session) return undefined;

  const { sessionId, userId } = session;
  const { usedAt } = await transaction
    .selectFrom('refreshTokens')
    .select('usedAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  if (usedAt && now > addMilliseconds(usedAt, REFRESH_RETRY_WINDOW_MS)) {
    await revokeSession(transaction, refreshToken);
    return undefined;
  }

  // A repeat leaves the earlier reply's token unused: the phone may keep either one.
  if (!usedAt) {
    await transaction
      .updateTable('refreshTokens')
      .set({ usedAt: now })
      .where('sessionId', '=', sessionId)
      .where('usedAt', 'is', null)
      .execute();
  }
  return {
    sessionId,
    refreshToken: await issueRefreshToken(transaction, sessionId),
    user: await getUser(transaction, userId),
  };
}

export async function refreshSession(
  { database, clock }: ServiceContext,
  refreshToken: string
): Promise<SessionGrant> {
  const grant = await database
    .transaction()
    .execute(transaction =>
      rotateRefreshToken(transaction, refreshToken, clock.getCurrentTime())
    );
  if (!grant) {
    throw new UnauthorizedError(
      'invalid_refresh_token',
      'refreshToken is unknown, expired or already used'
    );
  }
  return grant;
}

const selectSessionUser = prepareQuery<{ sessionId: string }>()(
  (database, bindValue) =>
    database
      .selectFrom('authSessions')
      .innerJoin('users', 'users.id', 'authSessions.userId')
      .select('users.deletionRequestedAt')
      .where('authSessions.id', '=', bindValue('sessionId'))
);

export async function findSessionUser(database: Database, sessionId: string) {
  const [user] = await selectSessionUser(database, { sessionId });
  return user;
}

/** For a change of credentials or cards, whose session may be revoked while the request runs. */
export async function lockSessionUser(
  transaction: Transaction,
  { userId, sessionId }: Rider
): Promise<UserRow> {
  const user = await lockActiveUser(transaction, userId);
  if (!(await findSessionUser(transaction, sessionId))) {
    throw new UnauthorizedError(
      'unauthorized',
      `Session ${sessionId} is revoked`
    );
  }
  return user;
}

export async function revokeSession(
  database: Database,
  refreshToken: string
): Promise<void> {
  await database
    .deleteFrom('authSessions')
    .using('refreshTokens')
    .whereRef('sessionId', '=', 'authSessions.id')
    .where('tokenHash', '=', hashToken(refreshToken))
    .execute();
}

export async function revokeUserSessions(
  database: Database,
  userId: string,
  excludedSessionId?: string
): Promise<void> {
  await database
    .deleteFrom('authSessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', excludedSessionId ?? null)
    .execute();
}
