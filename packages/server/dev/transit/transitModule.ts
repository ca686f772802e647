import type { DevCity } from '../city/prepareCity.js';
import type { DevModule } from '../DevModule.js';

export function createTransitModule(_city: DevCity): DevModule {
  return {};
}
