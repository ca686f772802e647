import type { Database } from '../../src/db/database.js';
import { PLACES_DATASET } from '../../src/services/geocoding/placesDataset.js';
import { importOsm } from '../../src/services/journeys/importOsm.js';
import { STREETS_DATASET } from '../../src/services/journeys/streetsDataset.js';
import { importOnce } from '../city/importOnce.js';
import type { DevCity } from '../city/prepareCity.js';
import type { DevModule } from '../DevModule.js';

const DATASET_TYPES = [STREETS_DATASET, PLACES_DATASET];

/** Keeps the streets of a previously loaded city out of one that has no street file. */
function deleteStreets(database: Database) {
  const names = DATASET_TYPES.map(type => type.name);
  return database
    .deleteFrom('cityDatasets')
    .where('name', 'in', names)
    .execute();
}

export function createStreetsModule({ osmPath, gtfsPath }: DevCity): DevModule {
  return {
    seedData: ({ database }) =>
      importOnce(database, {
        datasetTypes: DATASET_TYPES,
        sourcePath: osmPath ?? gtfsPath,
        runImport: () =>
          osmPath ? importOsm(database, osmPath) : deleteStreets(database),
      }),
  };
}
