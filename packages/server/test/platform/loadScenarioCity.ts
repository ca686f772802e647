import os from 'node:os';
import path from 'node:path';
import { writeSampleTown } from '../../dev/city/sampleTown/writeSampleTown.js';
import { importOsm } from '../../src/services/journeys/importOsm.js';
import { importGtfs } from '../../src/services/transit/importGtfs.js';
import { publishZones } from '../parking/support.js';
import { refreshStations } from '../support/bikeSimulator.js';
import { seedProducts } from '../support/seedProducts.js';
import type { TestServer } from '../support/testServer.js';

/** Loads the data that `runRouteScenario` expects. */
export async function loadScenarioCity(server: TestServer): Promise<void> {
  const { database, context } = server;
  const town = await writeSampleTown(
    path.join(os.tmpdir(), 'drumo-sample-town')
  );
  await importGtfs(database, town.gtfsPath);
  await importOsm(database, town.osmPath);
  await seedProducts(database);
  await publishZones(server);
  await refreshStations(server);
  await context.timetableStore.refreshValue();
  await context.placeStore.refreshValue();
  await context.journeyPlanner.refreshStreets();
}
