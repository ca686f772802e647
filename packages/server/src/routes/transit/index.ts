import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';

export function registerTransitRoutes(_api: Api, _context: AppContext): void {}
