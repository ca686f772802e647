import type { Config } from '../../config/config.js';
import type { BikeOperator } from './BikeOperator.js';

export function createTompOperator(_config: Config): BikeOperator {
  return {};
}
