import { createOsmData, type OsmTags } from '../../src/planner/osm/osmData.js';
import { extractPlaces } from '../../src/planner/places/extractPlaces.js';
import { publishDataset } from '../../src/services/city/datasets.js';
import { PLACES_DATASET } from '../../src/services/geocoding/placesDataset.js';
import type { TestServer } from '../support/testServer.js';

/** One latitude makes a node and several a way, all on longitude 25. */
type TestFeature = [tags: OsmTags, ...latitudes: number[]];

export function createStreet(
  name: string,
  ...latitudes: number[]
): TestFeature {
  return [{ highway: 'residential', name }, ...latitudes];
}

export function createHouse(
  street: string,
  number: string,
  lat: number
): TestFeature {
  return [{ 'addr:street': street, 'addr:housenumber': number }, lat];
}

export async function publishPlaces(
  server: TestServer,
  ...features: TestFeature[]
): Promise<void> {
  const osm = createOsmData();
  for (const [tags, ...latitudes] of features) {
    const isWay = latitudes.length > 1;
    const nodeIds = latitudes.map(lat => {
      const id = osm.nodes.size;
      osm.nodes.set(id, { id, lat, lon: 25, tags: isWay ? {} : tags });
      return id;
    });
    const id = osm.ways.size;
    if (isWay) osm.ways.set(id, { id, nodeIds, tags });
  }
  await publishDataset(server.database, PLACES_DATASET, extractPlaces(osm));
  await server.context.placeStore.refreshValue();
}
