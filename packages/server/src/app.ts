import { readFileSync } from 'node:fs';
import fastifyHelmet from '@fastify/helmet';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {
  createBackgroundServices,
  type AppContext,
  type AppDependencies,
  type BackgroundServices,
} from './appContext.js';
import type { Config } from './config/config.js';
import { registerAccessTokens } from './plugins/accessTokens.js';
import { registerAuthentication } from './plugins/authentication.js';
import { registerErrorHandler } from './plugins/errorHandler.js';
import { registerOpenApi } from './plugins/openApi.js';
import { registerRateLimit } from './plugins/rateLimit.js';
import { registerRoutes } from './routes/index.js';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

function readTlsOptions({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE }: Config) {
  if (!TLS_CERTIFICATE_FILE || !TLS_KEY_FILE) return null;
  return {
    cert: readFileSync(TLS_CERTIFICATE_FILE),
    key: readFileSync(TLS_KEY_FILE),
  };
}

async function registerApi(api: FastifyInstance, context: AppContext) {
  await api.register(fastifyHelmet);
  api.addHook('onRequest', (_request, reply, done) => {
    // The app counts ticket validity and departures from this time.
    reply.header('X-Server-Time', context.clock.getCurrentTime().toISOString());
    reply.header('Cache-Control', 'no-store');
    done();
  });
  await registerAccessTokens(api, context.config.TOKEN_SECRET);
  await registerRateLimit(api, context.config);
  registerAuthentication(api, context);
  registerRoutes(api, context);
}

/** City data loads before the first request; live feeds are polled once the server listens. */
function registerServiceLifecycle(
  app: FastifyInstance,
  services: BackgroundServices
) {
  const { realtimeStore, bikeStationStore, ...cityServices } = services;
  for (const service of Object.values(cityServices)) {
    app.addHook('onReady', () => service.startService());
  }
  for (const service of [realtimeStore, bikeStationStore]) {
    app.addHook('onListen', () => service.startService());
  }
  for (const service of Object.values(services)) {
    app.addHook('onClose', () => service.stopService());
  }
}

/** Builds the HTTP application. Its background services run until it closes. */
export async function buildApp(
  dependencies: AppDependencies
): Promise<{ app: FastifyInstance; context: AppContext }> {
  const { config } = dependencies;
  const services = createBackgroundServices(dependencies);
  const context = { ...dependencies, ...services };
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app: FastifyInstance = fastify({
    loggerInstance,
    https: readTlsOptions(config),
    trustProxy: config.TLS_PROXY_ADDRESSES ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Loading a large city can exceed the default limit on start-up hooks.
    pluginTimeout: 0,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerErrorHandler(app);
  await registerOpenApi(app);
  await app.register(api => registerApi(api, context));
  registerServiceLifecycle(app, services);
  return { app, context };
}
