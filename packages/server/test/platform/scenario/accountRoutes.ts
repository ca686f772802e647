import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../src/helpers/time.js';
import { receiveLinkToken, RIDER_PASSWORD } from '../../support/riders.js';
import type { Resource, Scenario } from './Scenario.js';

interface Session {
  accessToken: string;
  refreshToken: string;
  user: Resource & { email: string };
}

export async function callSignUpRoutes({
  callRoute,
  setAccessToken,
  server,
}: Scenario) {
  const email = `${randomUUID()}@example.com`;
  const currentPassword = RIDER_PASSWORD;
  const { accessToken, refreshToken, user } = await callRoute<Session>(
    'POST /auth/sign-up',
    {
      body: {
        name: 'Ana Pop',
        email,
        password: RIDER_PASSWORD,
        acceptsTerms: true,
      },
    }
  );
  setAccessToken(accessToken);
  await callRoute('POST /auth/refresh', { body: { refreshToken } });
  await callRoute('POST /me/email/resend');
  await callRoute('POST /me/email/confirm', {
    body: { token: await receiveLinkToken(server, email) },
  });
  await callRoute('POST /me/email', {
    body: { email: `new-${email}`, currentPassword },
  });
  await callRoute('PUT /me/password', {
    body: { newPassword: RIDER_PASSWORD, currentPassword },
  });
  await callRoute('PATCH /me', { body: { theme: 'dark' } });
  await callRoute('GET /me');
  return user;
}

export async function callDeletionRoutes(
  { callRoute, setAccessToken, server }: Scenario,
  email: string
) {
  server.clock.advanceTime(DAY_MS);
  await callRoute('GET /me/deletion');
  await callRoute('POST /me/deletion');
  await callRoute('POST /auth/link', { body: { email } });
  const token = await receiveLinkToken(server, email);
  const { refreshToken } = await callRoute<Session>('POST /auth/link/verify', {
    body: { token },
  });
  await callRoute('POST /auth/sign-out', { body: { refreshToken } });
  const { accessToken } = await callRoute<Session>('POST /auth/sign-in', {
    body: { email, password: RIDER_PASSWORD },
  });
  setAccessToken(accessToken);
  await callRoute('DELETE /me/deletion');
}
