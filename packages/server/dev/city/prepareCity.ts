import { existsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { OperatorError } from '../../src/errors/OperatorError.js';
import { resolveInputPath } from '../../src/scripts/resolveInputPath.js';
import { writeSampleTown } from './sampleTown/writeSampleTown.js';

/** The files of the city that the dev server loads. */
export interface DevCity {
  name: string;
  gtfsPath: string;
  osmPath?: string;
  parkingZonesPath?: string;
}

function findCityFiles(directory: string): DevCity {
  const findFile = (...names: string[]) =>
    names.map(name => path.join(directory, name)).find(existsSync);

  const gtfsPath = findFile('gtfs.zip', 'gtfs');
  if (!gtfsPath) {
    throw new OperatorError(
      `CITY_DATA_DIRECTORY ${directory} holds neither gtfs.zip nor gtfs/`
    );
  }
  const directoryName = path.basename(directory);
  return {
    name: directoryName.charAt(0).toUpperCase() + directoryName.slice(1),
    gtfsPath,
    osmPath: findFile('streets.osm.pbf', 'streets.osm'),
    parkingZonesPath: findFile('parking-zones.geojson'),
  };
}

/** Returns the city in `CITY_DATA_DIRECTORY`, or else the sample town. */
export async function prepareCity(): Promise<DevCity> {
  const directory = process.env.CITY_DATA_DIRECTORY;
  return directory
    ? findCityFiles(
        resolveInputPath(directory, 'CITY_DATA_DIRECTORY=<directory>')
      )
    : writeSampleTown(path.join(os.tmpdir(), 'drumo-sample-town'));
}
