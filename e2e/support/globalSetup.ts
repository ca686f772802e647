// Starts the dev server on a temporary database, and serves one build of the preview.
// E2E_API_URL selects a dev server that is already running instead.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';
import { build, preview } from 'vite';
import {
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from '../../packages/server/test/support/databases';

const PACKAGES_DIRECTORY = path.join(import.meta.dirname, '../../packages');
const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

type Cleanup = () => Promise<unknown>;

async function startServer(port: number, cleanups: Cleanup[]) {
  const databaseUrl = generateTemporaryDatabaseUrl();
  const url = `http://localhost:${port}`;
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    cwd: path.join(PACKAGES_DIRECTORY, 'server'),
    env: {
      ...process.env,
      PORT: String(port),
      PUBLIC_URL: url,
      DATABASE_URL: databaseUrl,
    },
    stdio: [
      'ignore',
      process.env.E2E_SERVER_LOG ? 'inherit' : 'ignore',
      'inherit',
    ],
  });
  const exit = once(server, 'exit');
  cleanups.push(async () => {
    server.kill('SIGKILL');
    await exit;
    await dropDatabase(databaseUrl);
  });

  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!(await fetch(url, { signal }).catch(() => null))) {
    if (server.exitCode !== null) {
      throw new Error(`The dev server exited with code ${server.exitCode}`);
    }
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

async function startPreview(port: number, cleanups: Cleanup[]) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'drumo-preview-'));
  cleanups.push(() => rm(outDir, { recursive: true, force: true }));
  const config = {
    configFile: path.join(
      PACKAGES_DIRECTORY,
      'mobile/dev/preview/vite.config.mts'
    ),
    logLevel: 'error' as const,
    build: { outDir },
    preview: { port },
  };
  await build(config);
  const server = await preview(config);
  cleanups.push(() => server.close());
}

export default async function startEnvironment(): Promise<Cleanup> {
  const apiPort = await getPort();
  const previewPort = await getPort();
  const { E2E_API_URL } = process.env;
  process.env.PREVIEW_API_URL = E2E_API_URL ?? `http://localhost:${apiPort}`;
  process.env.PREVIEW_URL = `http://localhost:${previewPort}`;
  // React reports its warnings in development builds only.
  process.env.NODE_ENV = 'development';

  const cleanups: Cleanup[] = [];
  async function stopEnvironment() {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  const results = await Promise.allSettled([
    E2E_API_URL ? Promise.resolve() : startServer(apiPort, cleanups),
    startPreview(previewPort, cleanups),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await stopEnvironment();
    throw failure.reason;
  }
  return stopEnvironment;
}
