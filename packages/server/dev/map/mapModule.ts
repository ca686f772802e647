import type { DevCity } from '../city/prepareCity.js';
import type { DevModule } from '../DevModule.js';

export function createMapModule(_city: DevCity): DevModule {
  return {};
}
