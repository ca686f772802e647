// The real application on a real database, with stand-ins for its integrations.
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import { buildApp } from '../../src/app.js';
import type { AppContext } from '../../src/appContext.js';
import { configSchema } from '../../src/config/config.js';
import {
  parseEnvironment,
  type Environment,
} from '../../src/config/parseEnvironment.js';
import { createDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/integrations/logger.js';
import { createBikeDependencies } from './bikeDependencies.js';
import { createEnvironment } from './environment.js';
import { createHttpClient } from './httpClient.js';
import { createPaymentDependencies } from './paymentDependencies.js';
import { attemptDueJobs, runDueJobs, runJobByName } from './runDueJobs.js';
import { createTestClock, type TestClock } from './testClock.js';
import { createTestMailer } from './testMailer.js';

export interface TestServerOptions {
  environment?: Environment;
  clock?: TestClock;
  /** Runs before the server listens: add routes or import city data here. */
  prepareApp?: (app: FastifyInstance, context: AppContext) => unknown;
}

/** Listens on a free loopback port. Two calls with one `databaseUrl` give two replicas. */
export async function startTestServer(
  databaseUrl: string,
  options: TestServerOptions = {}
) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const config = parseEnvironment(configSchema, {
    ...createEnvironment(url, databaseUrl),
    ...options.environment,
  });
  const logLines: string[] = [];
  const logger = createLogger(config.LOG_LEVEL, {
    write: line => logLines.push(line),
  });
  const serviceContext = {
    config,
    logger,
    database: createDatabase(config, logger),
    clock: options.clock ?? createTestClock(),
    mailer: createTestMailer(),
  };
  const dependencies = {
    ...serviceContext,
    ...createPaymentDependencies(serviceContext),
    ...createBikeDependencies(serviceContext),
  };
  const { app, context } = await buildApp(dependencies);
  await options.prepareApp?.(app, context);
  await app.listen({ host: '127.0.0.1', port });

  return {
    ...dependencies,
    app,
    context,
    url,
    logLines,
    guest: createHttpClient(app),
    runDueJobs: () => runDueJobs(context),
    attemptDueJobs: () => attemptDueJobs(context),
    runScheduledJob: (name: string) => runJobByName(context, name),
    async stopServer() {
      await app.close();
      await context.database.destroy();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
