import type { Database } from '../../db/database.js';
import { OperatorError } from '../../errors/OperatorError.js';
import { readOsmFile } from '../../integrations/osm/readOsmFile.js';
import { extractPlaces } from '../../planner/places/extractPlaces.js';
import { buildStreetGraph } from '../../planner/streets/buildStreetGraph.js';
import { publishDataset } from '../city/datasets.js';
import { PLACES_DATASET } from '../geocoding/placesDataset.js';
import { STREETS_DATASET } from './streetsDataset.js';

/** Replaces the street graph and the places together, after both have been built. */
export async function importOsm(
  database: Database,
  osmPath: string,
  onProgress?: (message: string) => void
) {
  const osm = await readOsmFile(osmPath);
  onProgress?.(`Read ${osm.nodes.size} nodes and ${osm.ways.size} ways`);

  const streetGraph = buildStreetGraph(osm);
  if (!streetGraph) {
    throw new OperatorError(
      `${osmPath} has no highway that can be walked or cycled`
    );
  }
  const places = extractPlaces(osm);
  onProgress?.('Built the street graph and the places');

  await database.transaction().execute(async transaction => {
    await publishDataset(transaction, STREETS_DATASET, streetGraph);
    await publishDataset(transaction, PLACES_DATASET, places);
  });
  return { streetGraph, places };
}
