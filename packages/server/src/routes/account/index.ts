import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';
import { registerAuthRoutes } from './auth.js';
import { registerLinkPages } from './linkPages.js';
import { registerMeRoutes } from './me.js';
import { registerVehicleRoutes } from './vehicles.js';

export function registerAccountRoutes(api: Api, context: AppContext): void {
  registerAuthRoutes(api, context);
  registerLinkPages(api);
  registerMeRoutes(api, context);
  registerVehicleRoutes(api, context);
}
