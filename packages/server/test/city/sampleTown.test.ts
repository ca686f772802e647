import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { prepareCity } from '../../dev/city/prepareCity.js';
import { generateTown } from '../../dev/city/sampleTown/generateTown.js';
import { renderOsmXml } from '../../dev/city/sampleTown/renderOsmXml.js';
import { buildMapFeatures } from '../../dev/map/buildMapFeatures.js';
import { HOUR_MS } from '../../src/helpers/time.js';
import { readGtfsFeed } from '../../src/integrations/gtfs/readGtfsFeed.js';
import { readOsmFile } from '../../src/integrations/osm/readOsmFile.js';
import { findDepartures } from '../../src/planner/departures/findDepartures.js';
import { createStopDirectory } from '../../src/planner/departures/stopDirectory.js';
import type { OsmWay } from '../../src/planner/osm/osmData.js';
import { EMPTY_SNAPSHOT } from '../../src/planner/timetable/RealtimeSnapshot.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

vi.stubEnv('CITY_DATA_DIRECTORY', '');
const town = await prepareCity();
const osm = await readOsmFile(town.osmPath);

afterEach(() => vi.unstubAllEnvs());

function listUnreachableWays([firstWay, ...otherWays]: OsmWay[]): OsmWay[] {
  const reachedNodeIds = new Set(firstWay.nodeIds);
  const unreachedWays = new Set(otherWays);
  for (const nodeId of reachedNodeIds) {
    for (const way of unreachedWays) {
      if (!way.nodeIds.includes(nodeId)) continue;
      unreachedWays.delete(way);
      way.nodeIds.forEach(id => reachedNodeIds.add(id));
    }
  }
  return [...unreachedWays];
}

describe('sample town', () => {
  it('is the same on every run', async () => {
    const writtenXml = await readFile(town.osmPath, 'utf8');

    expect(renderOsmXml(generateTown()) === writtenXml).toBe(true);
  });

  it('has a feed that the importer reads as 10 lines and 63 stops', async () => {
    const { routes, stops } = await readGtfsFeed(town.gtfsPath, {});

    const stopNames = new Set(stops.map(stop => stop.name));
    expect([routes.length, stopNames.size]).toEqual([10, 63]);
  });

  it.each(['2027-01-11T12:00+02:00', '2060-12-25T03:30+02:00'])(
    'has a departure from every stop within an hour of %s',
    async time => {
      const timetable = await readGtfsFeed(town.gtfsPath);
      const stopDirectory = createStopDirectory(timetable);
      const fromMs = Date.parse(time);
      const query = {
        timetable,
        stopDirectory,
        snapshot: EMPTY_SNAPSHOT,
        fromMs,
        limit: 1,
      };

      const waitsMs = stopDirectory.entries.map(
        stop => findDepartures({ ...query, stop })[0].time.getTime() - fromMs
      );

      expect(Math.max(...waitsMs)).toBeLessThan(HOUR_MS);
    }
  );

  it('has one connected street network', () => {
    const highways = [...osm.ways.values()].filter(way => way.tags.highway);

    expect(listUnreachableWays(highways).map(way => way.tags)).toEqual([]);
  });

  it("gives the preview's map streets, parks, water, buildings and labels", () => {
    const kinds = new Set(
      buildMapFeatures(osm).map(feature => feature.properties.kind)
    );

    expect([...kinds]).toEqual(
      expect.arrayContaining([
        'street',
        'park',
        'water',
        'building',
        'landmark',
      ])
    );
  });
});

describe('prepareCity with CITY_DATA_DIRECTORY', () => {
  it('returns the files that the directory holds', async () => {
    const directory = await createTemporaryDirectory();
    const gtfsPath = path.join(directory, 'gtfs.zip');
    await writeFile(gtfsPath, '');
    vi.stubEnv('CITY_DATA_DIRECTORY', directory);

    expect(await prepareCity()).toMatchObject({
      gtfsPath,
      osmPath: undefined,
      parkingZonesPath: undefined,
    });
  });

  it('names the city after the most populous place of its streets file', async () => {
    const directory = await createTemporaryDirectory();
    await writeFile(path.join(directory, 'gtfs.zip'), '');
    await writeFile(
      path.join(directory, 'streets.osm'),
      `<osm>
        <node id="1" lat="45.6" lon="25.7">
          <tag k="place" v="city"/><tag k="name" v="Săcele"/>
        </node>
        <node id="2" lat="45.6" lon="25.6">
          <tag k="place" v="city"/><tag k="name" v="Brașov"/>
          <tag k="population" v="253200"/>
        </node>
      </osm>`
    );
    vi.stubEnv('CITY_DATA_DIRECTORY', directory);

    expect((await prepareCity()).name).toBe('Brașov');
  });

  it('refuses a directory without a timetable', async () => {
    vi.stubEnv('CITY_DATA_DIRECTORY', await createTemporaryDirectory());

    await expect(prepareCity()).rejects.toThrow(
      'holds neither gtfs.zip nor gtfs/'
    );
  });
});
