// `it` with fixtures. A test that names one gets a database of its own.
import { it as baseIt, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { createRider, type TestRider } from './riders.js';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer.js';

interface Fixtures {
  databaseUrl: string;
  /** Starts a server on the test's database, and stops it after the test. */
  startServer: (options?: TestServerOptions) => Promise<TestServer>;
  server: TestServer;
  rider: TestRider;
}

export const it = baseIt.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  databaseUrl: async ({}, provideFixture) => {
    const databaseUrl = await createTemporaryDatabase(
      inject('templateDatabaseUrl')
    );
    await provideFixture(databaseUrl);
    await dropDatabase(databaseUrl);
  },
  startServer: async ({ databaseUrl }, provideFixture) => {
    const servers: TestServer[] = [];
    await provideFixture(async options => {
      const server = await startTestServer(databaseUrl, options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map(server => server.stopServer()));
  },
  server: async ({ startServer }, provideFixture) => {
    await provideFixture(await startServer());
  },
  rider: async ({ server }, provideFixture) => {
    await provideFixture(await createRider(server));
  },
});
