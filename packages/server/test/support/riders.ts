import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { Language } from '../../src/config/language.js';
import type { authSessionSchema } from '../../src/routes/account/schemas.js';
import { createHttpClient } from './httpClient.js';
import type { TestServer } from './testServer.js';

export const RIDER_PASSWORD = 'correct horse battery';

type AuthSession = z.infer<typeof authSessionSchema>;

/** Returns an HTTP client that is signed in with `session`. */
export function createRiderClient(server: TestServer, session: AuthSession) {
  const headers = { authorization: `Bearer ${session.accessToken}` };
  return {
    ...createHttpClient(server.app, headers),
    headers,
    id: session.user.id,
    email: session.user.email,
    refreshToken: session.refreshToken,
  };
}

export type TestRider = ReturnType<typeof createRiderClient>;

/** Signs up through the API. The confirmation mail stays queued. */
export async function createUnconfirmedRider(
  server: TestServer,
  profile: { name?: string; email?: string; language?: Language } = {}
): Promise<TestRider> {
  const response = await server.guest.post('/auth/sign-up', {
    name: 'Ana Pop',
    email: `${randomUUID()}@example.com`,
    password: RIDER_PASSWORD,
    acceptsTerms: true,
    language: 'en',
    ...profile,
  });
  if (response.statusCode !== 201) {
    throw new Error(`Sign-up failed with response ${response.body}`);
  }
  return createRiderClient(server, response.json());
}

/** Returns a signed-in rider whose address is confirmed and who gets no mail. */
export async function createRider(
  ...[server, profile]: Parameters<typeof createUnconfirmedRider>
): Promise<TestRider> {
  const rider = await createUnconfirmedRider(server, profile);
  await server.database
    .updateTable('users')
    .set({ emailConfirmedAt: server.clock.getCurrentTime() })
    .where('id', '=', rider.id)
    .execute();
  await server.database
    .deleteFrom('emailLinks')
    .where('userId', '=', rider.id)
    .execute();
  return rider;
}

/** Sends the queued mail, and returns the token of the last link to `email`. */
export async function receiveLinkToken(server: TestServer, email: string) {
  await server.runDueJobs();
  return server.mailer.getLastLink(email).searchParams.get('token');
}
