import { fireEventAsync, screen } from '@testing-library/react-native';
import { createAuthSession, createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { fillFields, pressButton } from '../../../../test/userActions';

const api = setUpMockApi();

async function submitSignIn(email = 'ana@example.com') {
  await fillFields({ 'E-mail': email, Password: 'correct-password' });
  await pressButton('Sign in');
}

beforeEach(() => api.setResponse('POST /auth/sign-in', createAuthSession()));

describe('sign-in', () => {
  it('returns to the screen that opened it', async () => {
    await renderApp(api, { route: 'Account' });
    await pressButton('Sign in');

    await submitSignIn(' Ana@Example.com ');

    expect(await screen.findByText('Ana Pop')).toBeOnTheScreen();
  });

  it('explains an invalid address beside its field', async () => {
    await renderApp(api, { route: 'SignIn' });

    await submitSignIn('ana@');

    expect(
      await screen.findByText('Enter an address like ana@example.com.')
    ).toBeOnTheScreen();
  });

  it('keeps the input after a refusal', async () => {
    api.setProblem('POST /auth/sign-in', 401, 'invalid_credentials');
    await renderApp(api, { route: 'SignIn' });

    await submitSignIn();

    await screen.findByText("That e-mail and password don't match");
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'ana@example.com'
    );
  });

  it('shows throttling in a toast', async () => {
    api.setProblem('POST /auth/sign-in', 429, 'too_many_attempts');
    await renderApp(api, { route: 'SignIn' });

    await submitSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Too many attempts/
    );
  });

  it('is disabled offline', async () => {
    await renderApp(api, { route: 'SignIn', phone: { isOnline: false } });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('opens after a refused refresh, and then returns to the same screen', async () => {
    api.setProblem('GET /vehicles', 401, 'unauthorized');
    api.setProblem('POST /auth/refresh', 401, 'invalid_refresh_token');
    await renderApp(api, { route: 'Vehicles', user: createUser() });
    await screen.findByText(/You've been signed out. Sign in/);
    api.setResponse('GET /vehicles', { items: [] });

    await submitSignIn();

    expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  beforeEach(async () => {
    await renderApp(api, {
      route: 'SignUp',
      params: { email: 'ana@example.com' },
    });
    await fillFields({ Name: 'Ana Pop', Password: 'long-password' });
  });

  async function acceptTermsAndSubmit() {
    await fireEventAsync.press(screen.getByRole('checkbox'));
    await pressButton('Create account');
  }

  it("sends the fields with the phone's theme and language", async () => {
    api.setResponse('POST /auth/sign-up', createAuthSession(), 201);

    await acceptTermsAndSubmit();

    await screen.findByText('Welcome to Drumo');
    expect(api.listRequests('POST /auth/sign-up')[0].body).toEqual({
      name: 'Ana Pop',
      email: 'ana@example.com',
      password: 'long-password',
      acceptsTerms: true,
      theme: 'system',
      language: 'en',
    });
  });

  it('requires the terms', async () => {
    await pressButton('Create account');

    expect(
      await screen.findByText('Accept the terms to create your account.')
    ).toBeOnTheScreen();
  });

  it('shows the terms', async () => {
    await pressButton('Read terms and privacy');

    expect(
      screen.getByText(/A ticket starts when its payment/)
    ).toBeOnTheScreen();
  });

  it('says when the address has an account', async () => {
    api.setProblem('POST /auth/sign-up', 409, 'email_taken');

    await acceptTermsAndSubmit();

    expect(
      await screen.findByText('This address already has an account')
    ).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});
