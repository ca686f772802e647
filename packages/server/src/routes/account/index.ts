import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';
import { registerAuthRoutes } from './auth.js';
import { registerDeletionRoutes } from './deletion.js';
import { registerDeletionPages } from './deletionPages.js';
import { registerLinkPages } from './linkPages.js';
import { registerMeRoutes } from './me.js';
import { registerVehicleRoutes } from './vehicles.js';

export function registerAccountRoutes(api: Api, context: AppContext): void {
  registerAuthRoutes(api, context);
  registerLinkPages(api);
  registerMeRoutes(api, context);
  registerVehicleRoutes(api, context);
  registerDeletionRoutes(api, context);
  // A scope of their own keeps form bodies out of the JSON API.
  void api.register(scope => registerDeletionPages(scope, context));
}
