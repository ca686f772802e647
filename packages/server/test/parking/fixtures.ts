import { it as baseIt } from '../support/fixtures.js';
import { createDriver, publishZones, type Driver } from './support.js';

/** `driver` comes with zones A1, B1 and C1. It is Monday, 09:00 in the city. */
export const it = baseIt.extend<{ driver: Driver }>({
  driver: async ({ server }, provideFixture) => {
    await publishZones(server);
    await provideFixture(await createDriver(server));
  },
});
