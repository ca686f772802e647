import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { User } from '../services/generated';
import { createPersistedStore } from './createPersistedStore';

interface SessionState {
  user: User | null;
  /** The user whose data is on this phone. It outlasts a refused refresh. */
  ownerId: string | null;
  /** When this session began, if it began with an e-mail link. */
  linkSignInAtMs: number | null;
  /** True when the last sign-in link was requested to replace a password. */
  isPasswordForgotten: boolean;
}

export function createSessionStore(storage: KeyValueStorage) {
  return createPersistedStore<SessionState>(storage, {
    key: 'session',
    version: 1,
    initialState: {
      user: null,
      ownerId: null,
      linkSignInAtMs: null,
      isPasswordForgotten: false,
    },
  });
}
