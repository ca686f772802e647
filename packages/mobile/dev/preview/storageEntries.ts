// How the simulated phone's storage and keystore are laid out in localStorage.
import type { AuthSession } from '../../src/services/generated';

export const STORAGE_PREFIX = 'storage.';
export const KEYSTORE_PREFIX = 'keystore.';

/** Returns the localStorage entries of a phone on which `session` is signed in. */
export function createSessionEntries(
  session: AuthSession
): Record<string, string> {
  const { user, accessToken, refreshToken } = session;
  return {
    [`${KEYSTORE_PREFIX}tokens`]: JSON.stringify({ accessToken, refreshToken }),
    [`${STORAGE_PREFIX}session`]: JSON.stringify({
      state: { user, ownerId: user.id },
      version: 1,
    }),
  };
}
