// A simulated bike operator for the loaded city. The real adapters talk to it over HTTP.
import { SECOND_MS } from '../../src/helpers/time.js';
import { systemClock } from '../../src/integrations/clock.js';
import { requireTimetable } from '../../src/services/transit/timetableStore.js';
import type { DevModule } from '../DevModule.js';
import { registerControlRoutes } from './controlRoutes.js';
import { renderControlSection } from './controlSection.js';
import { registerOperatorRoutes } from './operatorRoutes.js';
import { createSimulator } from './simulator.js';
import { layOutStations } from './stationLayout.js';

const LATE_CONFIRMATION_DELAY_MS = 30 * SECOND_MS;

export function createBikesModule(): DevModule {
  const simulator = createSimulator(systemClock, bikeId => {
    setTimeout(() => {
      simulator.releaseBike(bikeId).catch(console.error);
    }, LATE_CONFIRMATION_DELAY_MS).unref();
  });

  return {
    seedData({ timetableStore }) {
      const { stopDirectory, serviceArea } = requireTimetable(timetableStore);
      const stations = layOutStations(
        stopDirectory.entries,
        serviceArea.centre
      );
      for (const station of stations) simulator.fleet.addStation(station);
      return Promise.resolve();
    },
    registerRoutes(api) {
      registerOperatorRoutes(api, simulator);
      registerControlRoutes(api, simulator);
    },
    renderControls: ({ config }) =>
      renderControlSection(simulator, config.BIKE_QR_CODE_PREFIX),
  };
}
