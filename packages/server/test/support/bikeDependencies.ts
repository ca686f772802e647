import type { Environment } from '../../src/config/parseEnvironment.js';
import { createTompOperator } from '../../src/integrations/bikes/tompOperator.js';
import type { ServiceContext } from '../../src/services/context.js';

export const BIKE_TOMP_API_KEY = 'development-bike-operator-key-00';
export const BIKE_CALLBACK_API_KEY = 'development-bike-callback-key-00';

/** `simulatorUrl` is the server that has the simulator's routes below /dev. */
export function createBikeEnvironment(simulatorUrl: string): Environment {
  return {
    BIKE_TOMP_URL: `${simulatorUrl}/dev/bikes/tomp`,
    BIKE_TOMP_API_KEY,
    BIKE_CALLBACK_API_KEY,
  };
}

export function createBikeDependencies({ config }: ServiceContext) {
  return { bikeOperator: createTompOperator(config) };
}
