import type { AppContext } from '../src/appContext.js';
import type { Api } from '../src/routes/Api.js';
import type { Html } from '../src/views/html.js';

/** One stand-in of the dev server. */
export interface DevModule {
  /** Runs at every start, before the server listens; it must be idempotent. */
  seedData?: (context: AppContext) => Promise<void>;
  /** Adds unauthenticated routes below `/dev`. They accept JSON and form bodies. */
  registerRoutes?: (api: Api, context: AppContext) => void;
  /** Returns this module's section of the control page. */
  renderControls?: (context: AppContext) => Html | Promise<Html>;
}
