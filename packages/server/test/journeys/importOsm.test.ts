import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { readDataset } from '../../src/services/city/datasets.js';
import { importOsm } from '../../src/services/journeys/importOsm.js';
import { STREETS_DATASET } from '../../src/services/journeys/streetsDataset.js';
import { it } from '../support/fixtures.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import type { TestServer } from '../support/testServer.js';
import {
  createTestTimetable,
  publishTimetable,
} from '../support/testTimetable.js';
import { createRequest, createTrip } from './testCity.js';

async function importWay(
  server: TestServer,
  name: string,
  highway = 'residential'
) {
  const osmPath = path.join(await createTemporaryDirectory(), 'streets.osm');
  await writeFile(
    osmPath,
    `<osm>
      <node id="1" lat="45.65" lon="25.6"/><node id="2" lat="45.65" lon="25.61"/>
      <way id="1">
        <nd ref="1"/><nd ref="2"/>
        <tag k="highway" v="${highway}"/><tag k="name" v="${name}"/>
      </way>
    </osm>`
  );
  await importOsm(server.database, osmPath);
}

async function readStreetNames({ database }: TestServer) {
  return (await readDataset(database, STREETS_DATASET))?.content.edgeNames;
}

describe('importOsm', () => {
  it('gives a running planner the streets', async ({ startServer }) => {
    const server = await startServer({
      environment: { PLANNER_THREAD_COUNT: '1' },
    });
    const { journeyPlanner } = server.context;
    const trips = [createTrip('1', 'A 09:10, B 09:20')];
    await publishTimetable(server.context, createTestTimetable({ trips }));
    const request = createRequest({ to: [500, 0], modes: ['walk'] });
    await journeyPlanner.findJourneys(request);

    await importWay(server, 'Lungă');
    await journeyPlanner.refreshStreets();

    expect(await journeyPlanner.findJourneys(request)).toMatchObject([
      { legs: [{ steps: [{ streetName: 'Lungă' }] }] },
    ]);
  });

  it('keeps the previous streets when a file has no usable highway', async ({
    server,
  }) => {
    await importWay(server, 'Lungă');

    await expect(importWay(server, 'A3', 'motorway')).rejects.toThrow(
      'streets.osm has no highway that can be walked or cycled'
    );

    expect(await readStreetNames(server)).toEqual(['Lungă']);
  });

  it('keeps the previous streets when the places cannot be stored', async ({
    server,
  }) => {
    await importWay(server, 'Lungă');
    await sql`alter table city_datasets add check (name <> 'places') not valid`.execute(
      server.database
    );

    await expect(importWay(server, 'Morii')).rejects.toThrow(
      'violates check constraint'
    );

    expect(await readStreetNames(server)).toEqual(['Lungă']);
  });
});
