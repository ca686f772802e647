import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';
import { registerCallbackRoutes } from './callbacks.js';
import { registerRideActionRoutes } from './rideActions.js';
import { registerRideHistoryRoutes } from './rideHistory.js';
import { registerStationRoutes } from './stations.js';

export function registerBikeRoutes(api: Api, context: AppContext): void {
  registerStationRoutes(api, context);
  registerRideHistoryRoutes(api, context);
  registerRideActionRoutes(api, context);
  registerCallbackRoutes(api, context);
}
