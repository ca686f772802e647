// Serves the loaded city's OpenStreetMap data to the preview's map.
import { readOsmFile } from '../../src/integrations/osm/readOsmFile.js';
import type { DevCity } from '../city/prepareCity.js';
import type { DevModule } from '../DevModule.js';
import { buildMapFeatures, type MapFeature } from './buildMapFeatures.js';

function renderGeoJson(features: MapFeature[]): Buffer {
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
}

/** Buildings are most of the data, so the streets are drawn without waiting for them. */
async function renderMapFiles({ osmPath }: DevCity) {
  const features = osmPath ? buildMapFeatures(await readOsmFile(osmPath)) : [];
  const isBuilding = (feature: MapFeature) =>
    feature.properties.kind === 'building';
  return {
    ground: renderGeoJson(features.filter(feature => !isBuilding(feature))),
    buildings: renderGeoJson(features.filter(isBuilding)),
  };
}

export function createMapModule(city: DevCity): DevModule {
  let mapFiles: Record<'ground' | 'buildings', Buffer>;

  return {
    async seedData() {
      mapFiles = await renderMapFiles(city);
    },
    registerRoutes(api) {
      for (const name of ['ground', 'buildings'] as const) {
        api.get(`/map/${name}.geojson`, (_request, reply) =>
          reply.type('application/geo+json').send(mapFiles[name])
        );
      }
    },
  };
}
