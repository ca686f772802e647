import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/helpers/time.js';
import { it } from '../support/fixtures.js';
import { createRider } from '../support/riders.js';
import { signInWithPassword } from './signInHelpers.js';

async function exhaustAttempts(server, email) {
  for (let attempt = 0; attempt < 10; attempt++) {
    await signInWithPassword(server, email, 'wrong password');
  }
}

describe('POST /auth/sign-in', () => {
  it('matches the address whatever its case and spaces', async ({ server }) => {
    const rider = await createRider(server, { email: 'ana@example.com' });

    const response = await signInWithPassword(server, ' Ana@Example.com ');

    expect(response.json().user.id).toBe(rider.id);
  });

  it('refuses a wrong password', async ({ server, rider }) => {
    const response = await signInWithPassword(server, rider.email, 'wrong');

    expect(response.json()).toMatchObject({
      status: 401,
      code: 'invalid_credentials',
    });
  });

  it('answers an unknown address like a wrong password', async ({
    server,
    rider,
  }) => {
    const known = await signInWithPassword(server, rider.email, 'wrong');
    const unknown = await signInWithPassword(server, 'nobody@example.com');

    expect(unknown.body).toBe(known.body);
  });

  it('throttles an account after ten failures', async ({ server, rider }) => {
    await exhaustAttempts(server, rider.email);

    const response = await signInWithPassword(server, rider.email);

    expect(response.json().code).toBe('too_many_attempts');
  });

  it('throttles an unknown address in the same way', async ({ server }) => {
    await exhaustAttempts(server, 'nobody@example.com');

    const response = await signInWithPassword(server, 'nobody@example.com');

    expect(response.json().code).toBe('too_many_attempts');
  });

  it('does not throttle another account at the same IP address', async ({
    server,
    rider,
  }) => {
    await exhaustAttempts(server, 'nobody@example.com');

    const response = await signInWithPassword(server, rider.email);

    expect(response.statusCode).toBe(200);
  });

  it('lifts the throttle after 15 minutes', async ({ server, rider }) => {
    await exhaustAttempts(server, rider.email);
    server.clock.advanceTime(15 * MINUTE_MS);

    const response = await signInWithPassword(server, rider.email);

    expect(response.statusCode).toBe(200);
  });
});
