import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/helpers/time.js';
import { it } from '../support/fixtures.js';
import { createRiderClient, RIDER_PASSWORD } from '../support/riders.js';
import {
  openSecondSession,
  signInWithLink,
  signInWithPassword,
} from './signInHelpers.js';

const newPassword = 'another long password';

async function openLinkSession(server, email) {
  const response = await signInWithLink(server, email);
  return createRiderClient(server, response.json());
}

describe('PUT /me/password', () => {
  it('replaces the password', async ({ server, rider }) => {
    await rider.put('/me/password', {
      currentPassword: RIDER_PASSWORD,
      newPassword,
    });

    const response = await signInWithPassword(server, rider.email, newPassword);

    expect(response.statusCode).toBe(200);
  });

  it('refuses a wrong current password', async ({ rider }) => {
    const response = await rider.put('/me/password', {
      currentPassword: 'wrong',
      newPassword,
    });

    expect(response.json()).toMatchObject({
      status: 403,
      code: 'wrong_password',
    });
  });

  it('signs out only the other devices', async ({ server, rider }) => {
    const otherDevice = await openSecondSession(server, rider.email);

    await rider.put('/me/password', {
      currentPassword: RIDER_PASSWORD,
      newPassword,
    });

    expect((await otherDevice.get('/me')).statusCode).toBe(401);
    expect((await rider.get('/me')).statusCode).toBe(200);
  });

  it('needs no current password just after link sign-in', async ({
    server,
    rider,
  }) => {
    const session = await openLinkSession(server, rider.email);

    const response = await session.put('/me/password', { newPassword });

    expect(response.statusCode).toBe(200);
  });

  it('needs it again 30 minutes after link sign-in', async ({
    server,
    rider,
  }) => {
    const session = await openLinkSession(server, rider.email);
    server.clock.advanceTime(30 * MINUTE_MS);

    const response = await session.put('/me/password', { newPassword });

    expect(response.json().code).toBe('wrong_password');
  });
});
