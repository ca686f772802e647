import type { Environment } from '../../src/config/parseEnvironment.js';
import type { ServiceContext } from '../../src/services/context.js';

export function createBikeEnvironment(_publicUrl: string): Environment {
  return {};
}

export function createBikeDependencies(_context: ServiceContext) {
  return { bikeOperator: {} };
}
