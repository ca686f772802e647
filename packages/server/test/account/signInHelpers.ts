import {
  createRiderClient,
  receiveLinkToken,
  RIDER_PASSWORD,
} from '../support/riders.js';
import type { TestServer } from '../support/testServer.js';

export function signInWithPassword(
  server: TestServer,
  email: string,
  password = RIDER_PASSWORD
) {
  return server.guest.post('/auth/sign-in', { email, password });
}

/** Signs in on another device, and returns that device's client. */
export async function openSecondSession(server: TestServer, email: string) {
  const response = await signInWithPassword(server, email);
  return createRiderClient(server, response.json());
}

export async function requestSignInToken(server: TestServer, email: string) {
  await server.guest.post('/auth/link', { email });
  return receiveLinkToken(server, email);
}

export async function signInWithLink(server: TestServer, email: string) {
  const token = await requestSignInToken(server, email);
  return server.guest.post('/auth/link/verify', { token });
}
