import { screen } from '@testing-library/react-native';
import { createAuthSession, createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import {
  fillFields,
  openLink,
  pressButton,
} from '../../../../test/userActions';
import { MINUTE_MS } from '../../../helpers/time';

const api = setUpMockApi();

describe('a sign-in link', () => {
  const link = 'drumo://links/sign-in?token=secret&language=en';
  const phone = { initialLinkUrl: link };

  function acceptLink(credentialsReset = false) {
    api.setResponse('POST /auth/link/verify', {
      ...createAuthSession(),
      credentialsReset,
    });
  }

  async function signInAfterForgottenPassword() {
    acceptLink();
    api.setResponse('POST /auth/link', undefined, 202);
    const app = await renderApp(api, { route: 'SignIn' });
    await fillFields({ 'E-mail': 'ana@example.com' });
    await pressButton('Forgot it?');
    await pressButton('Send the link');
    await screen.findByText('Check your e-mail');
    await openLink(app.device, link);
    await screen.findByText('Choose a new password');
    return app;
  }

  it('signs in on a cold start', async () => {
    acceptLink();

    await renderApp(api, { phone });

    expect(await screen.findByText("You're signed in")).toBeOnTheScreen();
  });

  it('explains removed credentials', async () => {
    acceptLink(true);

    await renderApp(api, { phone });

    expect(
      await screen.findByText(/we removed the earlier password/)
    ).toBeOnTheScreen();
  });

  it('replaces a forgotten password without asking for it', async () => {
    api.setResponse('PUT /me/password', createUser());
    await signInAfterForgottenPassword();

    await fillFields({ 'New password': 'new-password' });
    await pressButton('Save password');

    await screen.findByText('Password saved');
    expect(api.listRequests('PUT /me/password')[0].body).toEqual({
      newPassword: 'new-password',
    });
  });

  it('asks for the current password again after 30 minutes', async () => {
    const app = await signInAfterForgottenPassword();

    await app.advanceTime(30 * MINUTE_MS);

    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  });

  it('offers a new link when it is invalid', async () => {
    api.setProblem('POST /auth/link/verify', 401, 'invalid_link');
    await renderApp(api, { phone });

    await pressButton('Get a new link');

    expect(screen.getByText('Sign in with a link')).toBeOnTheScreen();
  });

  it('can be retried after a network failure', async () => {
    api.setHandler('POST /auth/link/verify', () => 'disconnect');
    await renderApp(api, { phone });
    await screen.findByText("Can't reach Drumo");
    acceptLink();

    await pressButton('Retry');

    expect(await screen.findByText("You're signed in")).toBeOnTheScreen();
  });

  it('asks a signed-in rider first', async () => {
    await renderApp(api, { phone, user: createUser() });

    expect(
      await screen.findByText("You're already signed in")
    ).toBeOnTheScreen();
  });
});

describe('a confirmation link', () => {
  const phone = { initialLinkUrl: 'drumo://links/confirm-email?token=secret' };

  it('confirms the address once a guest has signed in', async () => {
    api.setResponse('POST /auth/sign-in', createAuthSession());
    api.setResponse('POST /me/email/confirm', createUser());
    await renderApp(api, { phone });

    await pressButton('Sign in');
    await fillFields({ 'E-mail': 'ana@example.com', Password: 'password' });
    await pressButton('Sign in');

    expect(await screen.findByText('Address confirmed')).toBeOnTheScreen();
  });

  it('says when it is invalid', async () => {
    api.setProblem('POST /me/email/confirm', 401, 'invalid_link');

    await renderApp(api, { phone, user: createUser() });

    expect(
      await screen.findByText('This link no longer works')
    ).toBeOnTheScreen();
  });
});
