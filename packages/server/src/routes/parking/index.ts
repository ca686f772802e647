import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';
import { registerWardenRoutes } from './inspection.js';
import { registerSessionRoutes } from './sessions.js';
import { registerZoneRoutes } from './zones.js';

export function registerParkingRoutes(api: Api, context: AppContext): void {
  registerZoneRoutes(api, context);
  registerSessionRoutes(api, context);
  registerWardenRoutes(api, context);
}
