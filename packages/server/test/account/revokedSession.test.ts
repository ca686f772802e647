// A request is authenticated before its body arrives, so its session can be
// revoked before the service runs.
import { describe, expect } from 'vitest';
import { requestEmailChange } from '../../src/services/auth/emailAddress.js';
import { changePassword } from '../../src/services/auth/passwords.js';
import { it as baseIt } from '../support/fixtures.js';
import { createUnconfirmedRider } from '../support/riders.js';
import { signInWithLink } from './signInHelpers.js';

const it = baseIt.extend({
  revokedRider: async ({ server }, provideFixture) => {
    const { email } = await createUnconfirmedRider(server);
    const rider = await server.database
      .selectFrom('authSessions')
      .select(['id as sessionId', 'userId'])
      .executeTakeFirstOrThrow();
    await signInWithLink(server, email);
    await provideFixture(rider);
  },
});

describe("a request in flight when the address's owner first signs in by link", () => {
  it('cannot set the password', async ({ server, revokedRider }) => {
    await expect(
      changePassword(server, revokedRider, { newPassword: 'another password' })
    ).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('cannot request another address', async ({ server, revokedRider }) => {
    await expect(
      requestEmailChange(server, revokedRider, { email: 'dan@example.com' })
    ).rejects.toMatchObject({ code: 'unauthorized' });
  });
});
