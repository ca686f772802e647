import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/helpers/time.js';
import { it } from '../support/fixtures.js';
import { addCard } from '../support/payments.js';
import {
  createRiderClient,
  createUnconfirmedRider,
} from '../support/riders.js';
import { findColumnsContaining } from '../support/searchDatabase.js';
import {
  requestSignInToken,
  signInWithLink,
  signInWithPassword,
} from './signInHelpers.js';

describe('POST /auth/link', () => {
  it('accepts an unknown address and sends nothing', async ({ server }) => {
    const response = await server.guest.post('/auth/link', {
      email: 'nobody@example.com',
    });
    await server.runDueJobs();

    expect(response.statusCode).toBe(202);
    expect(server.mailer.messages).toEqual([]);
  });

  it('stores the token only as a hash', async ({ server, rider }) => {
    const token = await requestSignInToken(server, rider.email);

    expect(await findColumnsContaining(server.database, token)).toEqual([]);
  });

  it('refuses a sixth request in 15 minutes', async ({ server, rider }) => {
    for (let attempt = 0; attempt < 5; attempt++) {
      await server.guest.post('/auth/link', { email: rider.email });
    }

    const response = await server.guest.post('/auth/link', {
      email: rider.email,
    });

    expect(response.json().code).toBe('too_many_attempts');
  });
});

describe('GET /links/sign-in', () => {
  it('links to the app', async ({ server }) => {
    const response = await server.guest.get('/links/sign-in?token=abc');

    expect(response.body).toContain('href="drumo://links/sign-in?token=abc"');
  });

  it('names our package on Android', async ({ server }) => {
    const response = await server.guest.get(
      '/links/sign-in?token=abc',
      undefined,
      {
        'user-agent': 'Mozilla/5.0 (Linux; Android 15)',
      }
    );

    expect(response.body).toContain(
      'intent://links/sign-in?token=abc#Intent;scheme=drumo;package=ro.drumo.app;end'
    );
  });

  it('does not consume the token', async ({ server, rider }) => {
    const token = await requestSignInToken(server, rider.email);
    await fetch(server.mailer.getLastLink(rider.email));

    const response = await server.guest.post('/auth/link/verify', { token });

    expect(response.statusCode).toBe(200);
  });
});

describe('POST /auth/link/verify', () => {
  it('accepts a token once, even concurrently', async ({ server, rider }) => {
    const token = await requestSignInToken(server, rider.email);

    const responses = await Promise.all([
      server.guest.post('/auth/link/verify', { token }),
      server.guest.post('/auth/link/verify', { token }),
    ]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      200, 400,
    ]);
  });

  it('refuses a token after 15 minutes', async ({ server, rider }) => {
    const token = await requestSignInToken(server, rider.email);
    server.clock.advanceTime(15 * MINUTE_MS);

    const response = await server.guest.post('/auth/link/verify', { token });

    expect(response.json().code).toBe('invalid_link');
  });

  it('keeps the password of a confirmed address', async ({ server, rider }) => {
    const response = await signInWithLink(server, rider.email);

    expect(response.json()).toMatchObject({
      credentialsReset: false,
      user: { hasPassword: true },
    });
  });
});

describe('link sign-in with an unconfirmed address', () => {
  it('confirms the address and reports the reset', async ({ server }) => {
    const { email } = await createUnconfirmedRider(server);

    const response = await signInWithLink(server, email);

    expect(response.json()).toMatchObject({
      credentialsReset: true,
      user: { isEmailConfirmed: true },
    });
  });

  it('removes the earlier password', async ({ server }) => {
    const { email } = await createUnconfirmedRider(server);

    await signInWithLink(server, email);

    expect((await signInWithPassword(server, email)).statusCode).toBe(401);
  });

  it('removes the saved cards', async ({ server }) => {
    const stranger = await createUnconfirmedRider(server);
    await addCard(server, stranger);

    const response = await signInWithLink(server, stranger.email);

    const owner = createRiderClient(server, response.json());
    expect((await owner.get('/payment-methods')).json().items).toEqual([]);
  });

  it('revokes the earlier session', async ({ server }) => {
    const stranger = await createUnconfirmedRider(server);

    await signInWithLink(server, stranger.email);

    expect((await stranger.get('/me')).statusCode).toBe(401);
  });
});
