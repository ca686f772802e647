import { importGtfs } from '../../src/services/transit/importGtfs.js';
import { TIMETABLE_DATASET } from '../../src/services/transit/timetableStore.js';
import { importOnce } from '../city/importOnce.js';
import type { DevCity } from '../city/prepareCity.js';
import type { DevModule } from '../DevModule.js';
import {
  createSimulatorState,
  registerFeedRoutes,
} from './realtimeSimulator.js';
import { registerControlRoutes, renderControls } from './simulatorControls.js';

/** Brașov's school buses, which the public cannot ride. */
const SCHOOL_BUS_PATTERN = /^TE/;

export function createTransitModule(city: DevCity): DevModule {
  const state = createSimulatorState();
  return {
    async seedData({ database, timetableStore }) {
      await importOnce(database, {
        datasetTypes: [TIMETABLE_DATASET],
        sourcePath: city.gtfsPath,
        runImport: () =>
          importGtfs(database, city.gtfsPath, {
            excludedRoutePattern: SCHOOL_BUS_PATTERN,
          }),
      });
      await timetableStore.refreshValue();
    },
    registerRoutes(api, context) {
      registerFeedRoutes(api, context, state);
      registerControlRoutes(api, context, state);
    },
    renderControls: context => renderControls(context, state),
  };
}
