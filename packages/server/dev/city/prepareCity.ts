import { existsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { OperatorError } from '../../src/errors/OperatorError.js';
import { readOsmFile } from '../../src/integrations/osm/readOsmFile.js';
import type { OsmNode } from '../../src/planner/osm/osmData.js';
import { resolveInputPath } from '../../src/scripts/resolveInputPath.js';
import { writeSampleTown } from './sampleTown/writeSampleTown.js';

/** The files of the city that the dev server loads. */
export interface DevCity {
  name: string;
  gtfsPath: string;
  osmPath?: string;
  parkingZonesPath?: string;
}

/** Returns the name of the extract's most populous city or town. */
async function readCityName(osmPath: string): Promise<string | undefined> {
  const { nodes } = await readOsmFile(osmPath);
  const getPopulation = ({ tags }: OsmNode) => Number(tags.population) || 0;
  const [largest] = [...nodes.values()]
    .filter(({ tags }) => tags.place === 'city' || tags.place === 'town')
    .sort((left, right) => getPopulation(right) - getPopulation(left));
  return largest?.tags.name;
}

function formatDirectoryName(directory: string): string {
  const name = path.basename(directory);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

async function readCityDirectory(directory: string): Promise<DevCity> {
  const findFile = (...names: string[]) =>
    names.map(name => path.join(directory, name)).find(existsSync);

  const gtfsPath = findFile('gtfs.zip', 'gtfs');
  if (!gtfsPath) {
    throw new OperatorError(
      `CITY_DATA_DIRECTORY ${directory} holds neither gtfs.zip nor gtfs/`
    );
  }
  const osmPath = findFile('streets.osm.pbf', 'streets.osm');
  const cityName = osmPath && (await readCityName(osmPath));
  return {
    name: cityName ?? formatDirectoryName(directory),
    gtfsPath,
    osmPath,
    parkingZonesPath: findFile('parking-zones.geojson'),
  };
}

/** Returns the city in `CITY_DATA_DIRECTORY`, or else the sample town. */
export async function prepareCity(): Promise<DevCity> {
  const directory = process.env.CITY_DATA_DIRECTORY;
  return directory
    ? readCityDirectory(
        resolveInputPath(directory, 'CITY_DATA_DIRECTORY=<directory>')
      )
    : writeSampleTown(path.join(os.tmpdir(), 'drumo-sample-town'));
}
