import { createTestDevice } from '../../../../test/device/createTestDevice';
import {
  createAuthSession,
  createId,
  createUser,
} from '../../../../test/fixtures';
import { createPlace } from '../../../../test/planFixtures';
import { createStores } from '../../../stores/createStores';
import { createSession } from '../createSession';

function launchSession(device = createTestDevice()) {
  const stores = createStores(device);
  return { device, stores, session: createSession(device, stores) };
}

async function launchWithSavedHome() {
  const app = launchSession();
  app.stores.plan.setState({ home: createPlace({ name: 'Strada Lungă 1' }) });
  await app.session.startSession(createAuthSession());
  return { ...app, getHomeName: () => app.stores.plan.getState().home?.name };
}

it("keeps a guest's data at sign-in", async () => {
  const { getHomeName } = await launchWithSavedHome();

  expect(getHomeName()).toBe('Strada Lungă 1');
});

it('keeps stored data when the session expires', async () => {
  const { session, getHomeName } = await launchWithSavedHome();

  await session.expireSession();

  expect(getHomeName()).toBe('Strada Lungă 1');
});

it("clears an expired session's data when another user signs in", async () => {
  const { session, getHomeName } = await launchWithSavedHome();
  await session.expireSession();

  await session.startSession(
    createAuthSession({ user: createUser({ id: createId(9) }) })
  );

  expect(getHomeName()).toBeUndefined();
});

it("expires the session when the tokens turn out to be another user's", async () => {
  const { session, stores } = await launchWithSavedHome();

  session.updateUser(createUser({ id: createId(9) }));

  expect(stores.session.getState().user).toBeNull();
});

describe('endSession', () => {
  it('leaves no personal data in storage or the keystore', async () => {
    const { session, device } = await launchWithSavedHome();

    await session.endSession();

    const values = [...device.storedItems.values(), ...device.secrets.values()];
    expect(values.join()).not.toMatch(/Ana|Strada|refresh-1/);
  });

  it('cancels reminders', async () => {
    const { session, device } = await launchWithSavedHome();
    await device.notifications.scheduleReminder({ id: 'parking' });

    await session.endSession();

    expect(await device.notifications.listReminderIds()).toEqual([]);
  });

  it('keeps the theme', async () => {
    const { session, stores } = await launchWithSavedHome();
    stores.preferences.setState({ theme: 'dark' });

    await session.endSession();

    expect(stores.preferences.getState().theme).toBe('dark');
  });
});

describe('tokens', () => {
  it('are restored after a restart', async () => {
    const { device } = await launchWithSavedHome();

    expect(await launchSession(device).session.getTokens()).toEqual({
      accessToken: 'access-1',
      refreshToken: 'refresh-1',
    });
  });

  it('stay out of key-value storage', async () => {
    const { device } = await launchWithSavedHome();

    expect([...device.storedItems.values()].join()).not.toMatch(
      /access-1|refresh-1/
    );
  });

  it('are ignored when an earlier install left them', async () => {
    const { device } = await launchWithSavedHome();
    device.storedItems.clear();

    expect(await launchSession(device).session.getTokens()).toBeNull();
  });

  it('are kept in memory when the keystore fails', async () => {
    const { session } = launchSession(
      createTestDevice({ isKeystoreLocked: true })
    );

    await session.startSession(createAuthSession());

    expect(await session.getTokens()).toMatchObject({
      accessToken: 'access-1',
    });
  });
});
