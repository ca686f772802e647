import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';

export function registerParkingRoutes(_api: Api, _context: AppContext): void {}
