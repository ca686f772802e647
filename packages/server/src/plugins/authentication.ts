// A route needs a signed-in rider unless its `config.access` says otherwise.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { UnauthorizedError } from '../errors/ApiError.js';
import { isSameSecret } from '../helpers/secrets.js';
import { findSessionUser, type Rider } from '../services/auth/sessions.js';
import type { ServiceContext } from '../services/context.js';
import { assertNoPendingDeletion } from '../services/users/userLocks.js';

export type RouteAccess =
  'public' | 'rider' | 'rider_or_pending_deletion' | 'inspector';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    /** Set on routes whose access is `rider` or `rider_or_pending_deletion`. */
    rider: Rider;
  }
}

function authenticateInspector(request: FastifyRequest, apiKeys: string[]) {
  const apiKey = String(request.headers['x-api-key'] ?? '');
  if (!apiKeys.some(expectedKey => isSameSecret(apiKey, expectedKey))) {
    throw new UnauthorizedError(
      'unauthorized',
      'Header X-Api-Key is missing or unknown'
    );
  }
}

async function authenticateRider(
  context: ServiceContext,
  claims: Rider | null,
  access: RouteAccess
): Promise<Rider> {
  const user =
    claims && (await findSessionUser(context.database, claims.sessionId));
  if (!user) {
    throw new UnauthorizedError(
      'unauthorized',
      'The access token is missing, expired or revoked'
    );
  }
  if (access === 'rider') assertNoPendingDeletion(user);
  return claims;
}

export function registerAuthentication(
  app: FastifyInstance,
  context: ServiceContext
): void {
  app.decorateRequest('rider');
  // preParsing runs after the rate limiter, so refused requests count too.
  app.addHook('preParsing', async request => {
    const { access = 'rider' } = request.routeOptions.config;
    if (access === 'public') return;
    if (access === 'inspector') {
      authenticateInspector(request, context.config.INSPECTION_API_KEYS);
      return;
    }
    request.rider = await authenticateRider(
      context,
      request.tokenClaims,
      access
    );
  });
}
