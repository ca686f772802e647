// Keeps the tokens in the keystore, with a copy in memory.
import type { Keystore } from '../../device/Keystore';
import { ApiError } from '../api/ApiError';
import type { AuthSession } from '../generated';
import { zAuthSession } from '../generated/zod.gen';

const KEYSTORE_KEY = 'tokens';

export type Tokens = Omit<AuthSession, 'user'>;

function parseTokens(secret: string): Tokens | null {
  try {
    return zAuthSession.omit({ user: true }).parse(JSON.parse(secret));
  } catch {
    return null;
  }
}

export function createTokenStorage(keystore: Keystore) {
  /** Undefined until the keystore has been read or written. */
  let cachedTokens: Tokens | null | undefined;

  async function loadTokens(): Promise<Tokens | null> {
    if (cachedTokens !== undefined) return cachedTokens;
    const secret = await keystore.getSecret(KEYSTORE_KEY).catch(error => {
      throw new ApiError('keystore_unavailable', String(error));
    });
    // Another call may have set the tokens during the read.
    if (cachedTokens === undefined) {
      cachedTokens = secret === null ? null : parseTokens(secret);
    }
    return cachedTokens;
  }

  /** If the keystore fails, the session lasts until the app is closed. */
  async function saveTokens({ accessToken, refreshToken }: Tokens) {
    cachedTokens = { accessToken, refreshToken };
    await keystore
      .setSecret(KEYSTORE_KEY, JSON.stringify(cachedTokens))
      .catch(() => undefined);
  }

  /** If the keystore fails, its tokens stay unread while nobody is signed in. */
  async function removeTokens() {
    cachedTokens = null;
    await keystore.removeSecret(KEYSTORE_KEY).catch(() => undefined);
  }

  return { loadTokens, saveTokens, removeTokens };
}
