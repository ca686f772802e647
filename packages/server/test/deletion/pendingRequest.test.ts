import { describe, expect } from 'vitest';
import { DAY_MS } from '../../src/helpers/time.js';
import { openSecondSession } from '../account/signInHelpers.js';
import { it } from '../support/fixtures.js';
import {
  completePurchase,
  createPayingRider,
  MONTHLY_PASS,
} from '../support/payments.js';

async function signInAfterRequest(server, rider) {
  await rider.post('/me/deletion');
  return openSecondSession(server, rider.email);
}

describe('an accepted deletion request', () => {
  it('ends the access token of every device', async ({ server, rider }) => {
    const otherDevice = await openSecondSession(server, rider.email);

    await rider.post('/me/deletion');

    expect((await rider.get('/me')).statusCode).toBe(401);
    expect((await otherDevice.get('/me')).statusCode).toBe(401);
  });

  it('ends the refresh token', async ({ server, rider }) => {
    await rider.post('/me/deletion');

    const response = await server.guest.post('/auth/refresh', {
      refreshToken: rider.refreshToken,
    });

    expect(response.statusCode).toBe(401);
  });

  it('mails the erasure date', async ({ server, rider }) => {
    await rider.post('/me/deletion');
    await server.runDueJobs();

    expect(server.mailer.messages[0].text).toContain('on 25 January 2027');
  });
});

describe('an account with a pending deletion', () => {
  it('shows the request after sign-in', async ({ server, rider }) => {
    const session = await signInAfterRequest(server, rider);

    expect((await session.get('/me')).json()).toMatchObject({
      deletionRequestedAt: '2027-01-11T07:00:00.000Z',
      erasureAt: '2027-01-25T07:00:00.000Z',
    });
  });

  it('can only read the profile and withdraw', async ({ server, rider }) => {
    const session = await signInAfterRequest(server, rider);
    const allowedRoutes = [];

    for (const [path, operations] of Object.entries(
      server.app.swagger().paths
    )) {
      for (const [method, { security, operationId }] of Object.entries(
        operations
      )) {
        if (!security[0]?.accessToken || operationId === 'withdrawDeletion')
          continue;
        const response = await session[method](path);
        if (response.json().code !== 'deletion_pending')
          allowedRoutes.push(`${method} ${path}`);
      }
    }

    expect(allowedRoutes).toEqual(['get /me']);
  });
});

describe('withdrawing a deletion request', () => {
  it('prevents the erasure', async ({ server, rider }) => {
    const session = await signInAfterRequest(server, rider);

    await session.delete('/me/deletion');
    server.clock.advanceTime(15 * DAY_MS);
    await server.runScheduledJob('erase_due_users');

    expect((await session.get('/vehicles')).statusCode).toBe(200);
  });

  it('restores the paid days, with renewal still off', async ({ server }) => {
    const rider = await createPayingRider(server);
    await completePurchase(server, rider, MONTHLY_PASS);
    const session = await signInAfterRequest(server, rider);

    await session.delete('/me/deletion');

    expect((await session.get('/subscriptions')).json().items).toMatchObject([
      { status: 'active', periodEnd: '2027-02-09', autoRenew: false },
    ]);
  });
});
