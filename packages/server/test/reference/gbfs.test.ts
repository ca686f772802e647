import { readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import ajvFormats from 'ajv-formats';
import fastify from 'fastify';
import { describe, expect, onTestFinished } from 'vitest';
import { createGbfsReader } from '../../src/integrations/bikes/gbfsReader.js';
import { systemClock } from '../../src/integrations/clock.js';
import { it } from '../support/bikes.js';
import { getReferencePath } from '../support/referenceDirectory.js';

function readGbfsFile(directory: string, feedName: string): string {
  return readFileSync(
    getReferencePath(`data/gbfs/${directory}/${feedName}.json`),
    'utf8'
  );
}

/** Points every feed of a discovery file at `origin` instead of its public URL. */
function rewriteFeedUrls(discoveryText: string, origin: string) {
  return JSON.parse(discoveryText, (_key, value) =>
    value?.url ? { name: value.name, url: `${origin}/${value.name}` } : value
  );
}

async function readStations(directory: string) {
  const app = fastify();
  onTestFinished(() => app.close());
  app.get('/gbfs', () =>
    rewriteFeedUrls(readGbfsFile(directory, 'gbfs'), app.listeningOrigin)
  );
  for (const feedName of ['station_information', 'station_status']) {
    app.get(`/${feedName}`, () => readGbfsFile(directory, feedName));
  }
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const reader = createGbfsReader(`${origin}/gbfs`, systemClock);
  return (await reader.readSnapshot(new AbortController().signal)).stations;
}

describe('the GBFS reader', () => {
  it.for([
    { directory: 'lillestrom', stationCount: 6 },
    { directory: 'mobilitydata-v2.3', stationCount: 2 },
    { directory: 'mobilitydata-v3.0', stationCount: 23 },
  ])(
    'reads $stationCount stations from $directory',
    async ({ directory, stationCount }) => {
      expect(await readStations(directory)).toHaveLength(stationCount);
    }
  );

  it('reads a real version 2.2 station', async () => {
    expect((await readStations('lillestrom'))[1]).toMatchObject({
      name: 'LILLESTRØM STASJON',
      bikesAvailable: 8,
      docksAvailable: 12,
      lastReported: new Date('2021-09-10T07:23:51Z'),
    });
  });

  it('reads a version 3.0 station', async () => {
    expect((await readStations('mobilitydata-v3.0'))[0]).toMatchObject({
      name: '2 ROUES',
      isRenting: true,
      lastReported: new Date('2019-07-04T13:33:03.969Z'),
    });
  });

  it('keeps the stations that have no status row', async () => {
    const stations = await readStations('mobilitydata-v3.0');

    expect(stations.filter(station => !station.lastReported)).toHaveLength(22);
  });
});

describe('the simulator', () => {
  it.for([
    'gbfs',
    'system_information',
    'station_information',
    'station_status',
  ])('serves a valid GBFS 3.0 %s', async (feedName, { operator }) => {
    const ajv = ajvFormats.default(new Ajv({ strict: false, allErrors: true }));
    const response = await fetch(new URL(`${feedName}.json`, operator.gbfsUrl));

    ajv.validate(
      JSON.parse(readGbfsFile('schema-v3.0', feedName)),
      await response.json()
    );

    expect(ajv.errors).toBeNull();
  });
});
