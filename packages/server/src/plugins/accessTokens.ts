import fastifyJwt from '@fastify/jwt';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Rider } from '../services/auth/sessions.js';

const ACCESS_TOKEN_LIFETIME = '15m';

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: Rider;
  }
}

declare module 'fastify' {
  interface FastifyRequest {
    /** The claims of a valid access token; its session may have been revoked. */
    tokenClaims: Rider | null;
  }
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function readTokenClaims(request: FastifyRequest): Rider | null {
  const token = getBearerToken(request);
  if (!token) return null;
  try {
    return request.server.jwt.verify<Rider>(token);
  } catch {
    return null;
  }
}

export async function registerAccessTokens(
  app: FastifyInstance,
  secret: string
): Promise<void> {
  await app.register(fastifyJwt, {
    secret,
    sign: { algorithm: 'HS256', expiresIn: ACCESS_TOKEN_LIFETIME },
    verify: { algorithms: ['HS256'] },
  });
  app.decorateRequest('tokenClaims', null);
  app.addHook('onRequest', (request, _reply, done) => {
    request.tokenClaims = readTokenClaims(request);
    done();
  });
}
