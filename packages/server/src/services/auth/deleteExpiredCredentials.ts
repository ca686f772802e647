import { addMilliseconds, DAY_MS } from '../../helpers/time.js';
import type { ServiceContext } from '../context.js';

/** A used refresh token is kept this long so that its reuse is detected. */
const USED_TOKEN_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredCredentials({
  database,
  clock,
}: ServiceContext): Promise<void> {
  const now = clock.getCurrentTime();
  for (const table of ['authSessions', 'emailLinks', 'throttles'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await database
    .deleteFrom('refreshTokens')
    .where('usedAt', '<', addMilliseconds(now, -USED_TOKEN_RETENTION_MS))
    .execute();
}
