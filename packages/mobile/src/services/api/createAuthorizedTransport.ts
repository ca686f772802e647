// Adds the access token to requests, and refreshes it once after a 401.
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { zRefreshSessionResponse } from '../generated/zod.gen';
import type { Session } from '../session/createSession';
import type { Tokens } from '../session/createTokenStorage';
import { ApiError, hasErrorCode } from './ApiError';
import type { SendRequest } from './createTransport';

function addAccessToken(
  config: AxiosRequestConfig,
  tokens: Tokens | null
): AxiosRequestConfig {
  if (!tokens) return config;
  const authorization = { Authorization: `Bearer ${tokens.accessToken}` };
  return { ...config, headers: { ...config.headers, ...authorization } };
}

function createSessionEndedError(): ApiError {
  return new ApiError('unauthorized', 'The session ended during the request');
}

export function createAuthorizedTransport(
  sendRequest: SendRequest,
  session: Session
): SendRequest {
  let pendingRefresh: Promise<Tokens> | null = null;

  async function refreshTokens(tokens: Tokens): Promise<Tokens> {
    try {
      const grant = await sendRequest(zRefreshSessionResponse, {
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: tokens.refreshToken },
      });
      if ((await session.getTokens()) !== tokens) {
        throw createSessionEndedError();
      }
      await session.saveTokens(grant);
      return grant;
    } catch (error) {
      // A timeout or a 5xx says nothing about the refresh token.
      const isRefused = hasErrorCode(error, 'invalid_refresh_token');
      if (isRefused && (await session.getTokens()) === tokens) {
        await session.expireSession();
      }
      throw error;
    }
  }

  /** Concurrent requests that were rejected with the same tokens share one refresh. */
  async function replaceTokens(rejectedTokens: Tokens | null): Promise<Tokens> {
    const tokens = await session.getTokens();
    if (!tokens) {
      await session.expireSession();
      throw createSessionEndedError();
    }
    if (tokens !== rejectedTokens) return tokens;
    pendingRefresh ??= refreshTokens(tokens).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  /** Keeps one user's request and response out of the next user's session. */
  function assertSameOwner(ownerId: string | null) {
    if (ownerId && session.getOwnerId() !== ownerId) {
      throw createSessionEndedError();
    }
  }

  async function sendWithRetry<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
    ownerId: string | null
  ): Promise<Body> {
    // Public routes must keep working while the keystore is unavailable.
    const tokens = await session.getTokens().catch(() => null);
    try {
      return await sendRequest(schema, addAccessToken(config, tokens));
    } catch (error) {
      if (!ownerId || !hasErrorCode(error, 'unauthorized')) throw error;
      const newTokens = await replaceTokens(tokens);
      assertSameOwner(ownerId);
      return sendRequest(schema, addAccessToken(config, newTokens));
    }
  }

  return async function sendAuthorizedRequest(schema, config) {
    const ownerId = session.getOwnerId();
    const body = await sendWithRetry(schema, config, ownerId);
    assertSameOwner(ownerId);
    return body;
  };
}
