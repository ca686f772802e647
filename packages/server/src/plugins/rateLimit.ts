// Mobile carriers put many riders behind one address, so a signed-in rider has
// a budget of their own and the budget of an address is large.
import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config/config.js';
import { TooManyRequestsError } from '../errors/ApiError.js';
import { MINUTE_MS } from '../helpers/time.js';

const TRACKED_CLIENT_COUNT = 100_000;

export async function registerRateLimit(
  app: FastifyInstance,
  config: Config
): Promise<void> {
  await app.register(fastifyRateLimit, {
    timeWindow: MINUTE_MS,
    cache: TRACKED_CLIENT_COUNT,
    keyGenerator: request => request.tokenClaims?.userId ?? request.ip,
    max: request =>
      request.tokenClaims
        ? config.RIDER_REQUESTS_PER_MINUTE
        : config.ADDRESS_REQUESTS_PER_MINUTE,
    errorResponseBuilder: (_request, { max }) =>
      new TooManyRequestsError(
        'rate_limited',
        `More than ${max} requests in one minute`
      ),
  });
}
