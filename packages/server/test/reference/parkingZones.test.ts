import { expect } from 'vitest';
import { importZones } from '../../src/services/parking/importZones.js';
import { it } from '../support/fixtures.js';
import { getReferencePath } from '../support/referenceDirectory.js';

it("detects Brașov's historic centre at Piața Sfatului", async ({ server }) => {
  await importZones(
    server.database,
    getReferencePath('data/brasov/parking-zones.geojson')
  );
  await server.context.parkingZoneStore.refreshValue();

  const response = await server.guest.get(
    '/parking/zone-detection?lat=45.6422&lon=25.5889'
  );

  expect(response.json()).toMatchObject({
    zone: { code: 'A1', name: 'Centrul istoric' },
    warning: null,
  });
});
