import type { AppContext } from '../appContext.js';
import { registerAccountRoutes } from './account/index.js';
import type { Api } from './Api.js';
import { registerBikeRoutes } from './bikes/index.js';
import { registerFontRoutes } from './fonts.js';
import { registerGeocodingRoutes } from './geocoding/index.js';
import { registerHealthRoutes } from './health.js';
import { registerJourneyRoutes } from './journeys/index.js';
import { registerParkingRoutes } from './parking/index.js';
import { registerSalesRoutes } from './sales/index.js';
import { registerTransitRoutes } from './transit/index.js';

export function registerRoutes(api: Api, context: AppContext): void {
  registerHealthRoutes(api, context);
  registerFontRoutes(api);
  registerAccountRoutes(api, context);
  registerSalesRoutes(api, context);
  registerTransitRoutes(api, context);
  registerGeocodingRoutes(api, context);
  registerJourneyRoutes(api, context);
  registerBikeRoutes(api, context);
  registerParkingRoutes(api, context);
}
