import { describe, expect } from 'vitest';
import { DAY_MS, SECOND_MS } from '../../src/helpers/time.js';
import { it } from '../support/fixtures.js';
import { createRiderClient } from '../support/riders.js';
import { openSecondSession } from './signInHelpers.js';

function refreshTokens(server, { refreshToken }) {
  return server.guest.post('/auth/refresh', { refreshToken });
}

describe('POST /auth/refresh', () => {
  it('returns a working access token', async ({ server, rider }) => {
    const session = (await refreshTokens(server, rider)).json();

    const response = await createRiderClient(server, session).get('/me');

    expect(response.json().id).toBe(rider.id);
  });

  it('rotates the refresh token', async ({ server, rider }) => {
    const session = (await refreshTokens(server, rider)).json();

    expect(session.refreshToken).toMatch(/^[\w-]{43}$/);
    expect(session.refreshToken).not.toBe(rider.refreshToken);
  });

  it('accepts a repeat within 60 seconds', async ({ server, rider }) => {
    await refreshTokens(server, rider);
    server.clock.advanceTime(60 * SECOND_MS);

    expect((await refreshTokens(server, rider)).statusCode).toBe(200);
  });

  it('accepts the first reply of two overlapping refreshes', async ({
    server,
    rider,
  }) => {
    const firstReply = (await refreshTokens(server, rider)).json();
    await refreshTokens(server, rider);
    server.clock.advanceTime(DAY_MS);

    expect((await refreshTokens(server, firstReply)).statusCode).toBe(200);
  });

  it('accepts only one reply of two overlapping refreshes', async ({
    server,
    rider,
  }) => {
    const firstReply = (await refreshTokens(server, rider)).json();
    const secondReply = (await refreshTokens(server, rider)).json();
    await refreshTokens(server, secondReply);
    server.clock.advanceTime(DAY_MS);

    expect((await refreshTokens(server, firstReply)).statusCode).toBe(401);
  });

  it('revokes the session on later reuse', async ({ server, rider }) => {
    const rotated = (await refreshTokens(server, rider)).json();
    server.clock.advanceTime(61 * SECOND_MS);

    await refreshTokens(server, rider);

    expect((await refreshTokens(server, rotated)).json().code).toBe(
      'invalid_refresh_token'
    );
  });

  it('keeps other devices signed in after a reuse', async ({
    server,
    rider,
  }) => {
    const otherDevice = await openSecondSession(server, rider.email);
    await refreshTokens(server, rider);
    server.clock.advanceTime(61 * SECOND_MS);

    await refreshTokens(server, rider);

    expect((await otherDevice.get('/me')).statusCode).toBe(200);
  });

  it('refuses a session unused for 180 days', async ({ server, rider }) => {
    server.clock.advanceTime(180 * DAY_MS);

    expect((await refreshTokens(server, rider)).statusCode).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the access token at once', async ({ server, rider }) => {
    await server.guest.post('/auth/sign-out', {
      refreshToken: rider.refreshToken,
    });

    expect((await rider.get('/me')).statusCode).toBe(401);
  });
});

describe('delete_expired_credentials', () => {
  it('deletes only expired sessions', async ({ server, rider }) => {
    server.clock.advanceTime(180 * DAY_MS);
    const newDevice = await openSecondSession(server, rider.email);

    await server.runScheduledJob('delete_expired_credentials');

    expect((await rider.get('/me')).statusCode).toBe(401);
    expect((await newDevice.get('/me')).statusCode).toBe(200);
  });
});
