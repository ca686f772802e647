import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createUser, createVehicle } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { createTicket } from '../../../../test/ticketFixtures';
import { fillFields, pressButton } from '../../../../test/userActions';

const api = setUpMockApi();
const user = createUser();

function selectOption(name: string) {
  return fireEventAsync.press(screen.getByRole('radio', { name }));
}

describe('preferences', () => {
  it("starts in the phone's language", async () => {
    await renderApp(api, {
      route: 'Account',
      phone: { languageCodes: ['hu', 'ro'] },
    });

    expect(screen.getByText('Preferințe')).toBeOnTheScreen();
  });

  it('changes the language at once', async () => {
    await renderApp(api, { route: 'Account' });
    await pressButton(/Language/);

    await selectOption('Română');

    expect(screen.getByText('Preferințe')).toBeOnTheScreen();
  });

  it("adopts the account's theme", async () => {
    api.setResponse('GET /me', createUser({ theme: 'dark' }));

    await renderApp(api, { route: 'Account', user });

    await waitFor(() =>
      expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked()
    );
  });

  it('saves an offline choice to the account when the connection returns', async () => {
    api.setHandler('PATCH /me', ({ body }) => ({ body: createUser(body) }));
    const app = await renderApp(api, {
      route: 'Account',
      user,
      phone: { isOnline: false },
    });
    await selectOption('Dark');

    await app.updatePhone({ isOnline: true });

    await waitFor(() =>
      expect(app.stores.session.getState().user.theme).toBe('dark')
    );
  });
});

describe('sign-out', () => {
  it('warns that a valid ticket leaves the phone', async () => {
    await renderApp(api, {
      route: 'Account',
      user,
      seedStores: stores =>
        stores.tickets.setState({ tickets: [createTicket()] }),
    });

    await pressButton('Sign out');

    expect(
      screen.getByText(/Your valid ticket leaves this phone/)
    ).toBeOnTheScreen();
  });

  it('revokes the refresh token', async () => {
    await renderApp(api, { route: 'Account', user });
    await pressButton('Sign out');

    await pressButton('Sign out');

    await waitFor(() =>
      expect(api.listRequests('POST /auth/sign-out')).toMatchObject([
        { body: { refreshToken: 'refresh-1' } },
      ])
    );
  });

  it('clears cached responses', async () => {
    api.setResponse('GET /vehicles', { items: [createVehicle()] });
    const app = await renderApp(api, { route: 'Account', user });
    await screen.findByText('1');
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(app.queryClient.getQueryData(['vehicles'])).toBeUndefined();
  });
});

describe('profile', () => {
  it('saves a phone number without its separators', async () => {
    api.setResponse('PATCH /me', user);
    await renderApp(api, { route: 'Profile', user });
    await fillFields({ 'Phone (optional)': '+40 (722) 123-456' });

    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(api.listRequests('PATCH /me')[0].body).toEqual({
      name: 'Ana Pop',
      phone: '+40722123456',
    });
  });

  it('resends the link of an unconfirmed address', async () => {
    api.setResponse('POST /me/email/resend', undefined, 202);
    await renderApp(api, {
      route: 'Profile',
      user: createUser({ isEmailConfirmed: false }),
    });

    await pressButton('Send the link again');

    expect(
      await screen.findByText('A new link is on its way')
    ).toBeOnTheScreen();
  });

  it('shows a new address as waiting for confirmation', async () => {
    api.setResponse(
      'POST /me/email',
      createUser({ pendingEmail: 'new@example.com' })
    );
    await renderApp(api, { route: 'Profile', user });
    await pressButton(/ana@example.com/);
    await fillFields({
      'New e-mail': 'new@example.com',
      'Current password': 'password',
    });

    await pressButton('Continue');

    expect(
      await screen.findByText(/switch to new@example.com/)
    ).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    api.setProblem('PUT /me/password', 403, 'wrong_password');
    await renderApp(api, { route: 'Password', user });
    await fillFields({
      'Current password': 'wrong',
      'New password': 'new-password',
    });

    await pressButton('Save password');

    expect(
      await screen.findByHintText("That isn't your current password")
    ).toHaveDisplayValue('wrong');
  });
});
