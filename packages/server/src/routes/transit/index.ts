import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';
import { registerCityRoutes } from './city.js';
import { registerDepartureRoutes } from './departures.js';
import { registerFavouriteStopRoutes } from './favouriteStops.js';
import { registerStopRoutes } from './stops.js';

export function registerTransitRoutes(api: Api, context: AppContext): void {
  registerCityRoutes(api, context);
  registerStopRoutes(api, context);
  registerDepartureRoutes(api, context);
  registerFavouriteStopRoutes(api, context);
}
