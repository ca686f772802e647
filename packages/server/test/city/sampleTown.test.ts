import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { prepareCity } from '../../dev/city/prepareCity.js';
import { generateTown } from '../../dev/city/sampleTown/generateTown.js';
import { renderOsmXml } from '../../dev/city/sampleTown/renderOsmXml.js';
import { buildMapFeatures } from '../../dev/map/buildMapFeatures.js';
import { readGtfsFeed } from '../../src/integrations/gtfs/readGtfsFeed.js';
import { readOsmFile } from '../../src/integrations/osm/readOsmFile.js';
import type { OsmWay } from '../../src/planner/osm/osmData.js';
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

  it('refuses a directory without a timetable', async () => {
    vi.stubEnv('CITY_DATA_DIRECTORY', await createTemporaryDirectory());

    await expect(prepareCity()).rejects.toThrow(
      'holds neither gtfs.zip nor gtfs/'
    );
  });
});
