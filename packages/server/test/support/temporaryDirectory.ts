import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns an empty directory that is removed when the current test ends. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'drumo-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
