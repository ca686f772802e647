import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, vi } from 'vitest';
import { importOnce } from '../../dev/city/importOnce.js';
import { it } from '../support/fixtures.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import type { TestServer } from '../support/testServer.js';

/** Returns whether the import ran. */
async function importFeed(
  server: TestServer,
  { content = 'first', formatVersion = 1, runImport = vi.fn() } = {}
) {
  const sourcePath = await createTemporaryDirectory();
  await writeFile(path.join(sourcePath, 'stops.txt'), content);
  await importOnce(server.database, {
    datasetTypes: [{ name: 'timetable', formatVersion }],
    sourcePath,
    runImport,
  });
  return runImport.mock.calls.length > 0;
}

describe('importOnce', () => {
  it('skips content that is already imported', async ({ server }) => {
    await importFeed(server);

    expect(await importFeed(server)).toBe(false);
  });

  it('imports changed content', async ({ server }) => {
    await importFeed(server);

    expect(await importFeed(server, { content: 'second' })).toBe(true);
  });

  it('imports again for a new format version', async ({ server }) => {
    await importFeed(server);

    expect(await importFeed(server, { formatVersion: 2 })).toBe(true);
  });

  it('imports again after a failure', async ({ server }) => {
    const runImport = vi.fn().mockRejectedValue(new Error('Import failed'));
    await expect(importFeed(server, { runImport })).rejects.toThrow(
      'Import failed'
    );

    expect(await importFeed(server)).toBe(true);
  });
});
