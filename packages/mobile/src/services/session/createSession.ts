// Who is signed in on this phone, and what happens to their data when that changes.
import type { Device } from '../../device/Device';
import { clearPersonalStores, type Stores } from '../../stores/createStores';
import type { AuthSession, User } from '../generated';
import { createTokenStorage, type Tokens } from './createTokenStorage';

export function createSession(device: Device, stores: Stores) {
  const { loadTokens, saveTokens, removeTokens } = createTokenStorage(
    device.keystore
  );

  function getOwnerId(): string | null {
    return stores.session.getState().ownerId;
  }

  /** The iOS keychain outlives an install, so tokens without a user are ignored. */
  async function getTokens(): Promise<Tokens | null> {
    return stores.session.getState().user ? loadTokens() : null;
  }

  async function clearPersonalData() {
    clearPersonalStores(stores);
    // A failure to cancel reminders must not keep the rider signed in.
    await device.notifications.cancelAllReminders().catch(() => undefined);
  }

  /** A guest's data is kept for the account; another user's is cleared. */
  async function startSession(
    { user, ...tokens }: AuthSession,
    linkSignInAtMs: number | null = null
  ) {
    const isOtherUser = (getOwnerId() ?? user.id) !== user.id;
    if (isOtherUser || user.deletionRequestedAt) await clearPersonalData();
    await saveTokens(tokens);
    stores.session.setState({
      user,
      ownerId: user.id,
      linkSignInAtMs,
      isPasswordForgotten: false,
    });
  }

  /** Another id means that a failed keystore write left an earlier user's tokens. */
  function updateUser(user: User) {
    const isCurrentUser = stores.session.getState().user?.id === user.id;
    if (isCurrentUser) stores.session.setState({ user });
    else void expireSession();
  }

  /** For a refused refresh. Stored data stays, so tickets can still be shown. */
  async function expireSession() {
    if (!stores.session.getState().user) return;
    stores.session.setState({ user: null });
    await removeTokens();
  }

  /** For a deliberate sign-out or a deletion request. */
  async function endSession() {
    await Promise.all([clearPersonalData(), removeTokens()]);
  }

  return {
    getOwnerId,
    getTokens,
    saveTokens,
    startSession,
    updateUser,
    expireSession,
    endSession,
  };
}

export type Session = ReturnType<typeof createSession>;
