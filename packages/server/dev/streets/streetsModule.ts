import type { DevCity } from '../city/prepareCity.js';
import type { DevModule } from '../DevModule.js';

export function createStreetsModule(_city: DevCity): DevModule {
  return {};
}
