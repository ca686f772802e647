import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';
import {
  createRider,
  createUnconfirmedRider,
  receiveLinkToken,
  RIDER_PASSWORD,
} from '../support/riders.js';
import { requestSignInToken } from './signInHelpers.js';

const NEW_EMAIL = 'new@example.com';

function requestChange(rider, email) {
  return rider.post('/me/email', { email, currentPassword: RIDER_PASSWORD });
}

async function confirmAddress(server, rider, email) {
  const token = await receiveLinkToken(server, email);
  return rider.post('/me/email/confirm', { token });
}

describe('confirming the address', () => {
  it('marks it confirmed', async ({ server }) => {
    const rider = await createUnconfirmedRider(server);

    const response = await confirmAddress(server, rider, rider.email);

    expect(response.json().isEmailConfirmed).toBe(true);
  });

  it("refuses another account's link", async ({ server, rider }) => {
    const { email } = await createUnconfirmedRider(server);

    const response = await confirmAddress(server, rider, email);

    expect(response.json().code).toBe('invalid_link');
  });

  it('does not accept the link as a sign-in', async ({ server }) => {
    const { email } = await createUnconfirmedRider(server);
    const token = await receiveLinkToken(server, email);

    const response = await server.guest.post('/auth/link/verify', { token });

    expect(response.json().code).toBe('invalid_link');
  });

  it('sends the link again on request', async ({ server }) => {
    const rider = await createUnconfirmedRider(server);

    await rider.post('/me/email/resend');
    await server.runDueJobs();

    expect(server.mailer.messages).toHaveLength(2);
  });
});

describe('changing the address', () => {
  it('needs the current password', async ({ rider }) => {
    const response = await rider.post('/me/email', { email: NEW_EMAIL });

    expect(response.json().code).toBe('wrong_password');
  });

  it('keeps the old address until the new one is confirmed', async ({
    rider,
  }) => {
    const response = await requestChange(rider, NEW_EMAIL);

    expect(response.json()).toMatchObject({
      email: rider.email,
      pendingEmail: NEW_EMAIL,
    });
  });

  it('takes effect on confirmation', async ({ server, rider }) => {
    await requestChange(rider, NEW_EMAIL);

    const response = await confirmAddress(server, rider, NEW_EMAIL);

    expect(response.json()).toMatchObject({
      email: NEW_EMAIL,
      pendingEmail: null,
    });
  });

  it('tells the old address', async ({ server, rider }) => {
    await requestChange(rider, NEW_EMAIL);

    await confirmAddress(server, rider, NEW_EMAIL);
    await server.runDueJobs();

    expect(server.mailer.messages.at(-1)).toMatchObject({
      recipient: rider.email,
      subject: 'Your Drumo e-mail address was changed',
    });
  });

  it('voids sign-in links sent to the old address', async ({
    server,
    rider,
  }) => {
    const token = await requestSignInToken(server, rider.email);
    await requestChange(rider, NEW_EMAIL);
    await confirmAddress(server, rider, NEW_EMAIL);

    const response = await server.guest.post('/auth/link/verify', { token });

    expect(response.json().code).toBe('invalid_link');
  });

  it('voids the link of a cancelled change', async ({ server, rider }) => {
    await requestChange(rider, NEW_EMAIL);
    await requestChange(rider, rider.email);

    const response = await confirmAddress(server, rider, NEW_EMAIL);

    expect(response.json().code).toBe('invalid_link');
  });

  it('refuses a taken address only at confirmation', async ({
    server,
    rider,
  }) => {
    await createRider(server, { email: NEW_EMAIL });

    const request = await requestChange(rider, NEW_EMAIL);
    const confirmation = await confirmAddress(server, rider, NEW_EMAIL);

    expect(request.statusCode).toBe(200);
    expect(confirmation.json().code).toBe('email_taken');
  });
});
