import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect } from 'vitest';
import { importGtfs } from '../../src/services/transit/importGtfs.js';
import { it } from '../support/fixtures.js';
import { writeFeedDirectory } from './feedFiles.js';

function writeFeedWithRoute(route: string) {
  return writeFeedDirectory({
    'routes.txt': ['route_id,route_short_name,route_type', route],
  });
}

async function getNextLineName(server) {
  await server.context.timetableStore.refreshValue();
  return (await server.guest.get('/departures?stopId=A')).json().items[0].line
    .name;
}

function runImportCommand(databaseUrl: string, ...args: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/scripts/importGtfs.ts', ...args],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    }
  );
}

describe('importGtfs', () => {
  it('replaces the timetable of a running server', async ({ server }) => {
    await importGtfs(server.database, await writeFeedWithRoute('R,4,3'));
    await server.context.timetableStore.refreshValue();

    await importGtfs(server.database, await writeFeedWithRoute('R,40,3'));

    expect(await getNextLineName(server)).toBe('40');
  });

  it('leaves the old timetable serving when the new feed is invalid', async ({
    server,
  }) => {
    await importGtfs(server.database, await writeFeedWithRoute('R,4,3'));

    await expect(
      importGtfs(server.database, await writeFeedWithRoute('Q,40,3'))
    ).rejects.toThrow('trips.txt line 2');

    expect(await getNextLineName(server)).toBe('4');
  });
});

describe('the import:gtfs command', () => {
  it('prints what it imported', async ({ databaseUrl }) => {
    const { stdout } = await runImportCommand(
      databaseUrl,
      await writeFeedDirectory()
    );

    expect(stdout).toContain(
      'Imported 3 stops, 1 routes and 1 trips, from 2027-01-01 to 2027-12-31'
    );
  });

  it('fails with the file, line and cause alone', async ({ databaseUrl }) => {
    await expect(
      runImportCommand(databaseUrl, await writeFeedWithRoute('R,4,bus'))
    ).rejects.toMatchObject({
      code: 1,
      stderr:
        'routes.txt line 2: route_type is "bus", expected a non-negative integer\n',
    });
  });

  it('fails with its usage for an invalid route pattern', async ({
    databaseUrl,
  }) => {
    await expect(
      runImportCommand(databaseUrl, '.', '--exclude-routes', '(')
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Invalid regular expression.*\nUsage: /),
    });
  });
});
