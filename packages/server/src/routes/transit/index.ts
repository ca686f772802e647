import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';
import { registerCityRoutes } from './city.js';

export function registerTransitRoutes(api: Api, context: AppContext): void {
  registerCityRoutes(api, context);
}
