import type { Api } from '../../src/routes/Api.js';
import { registerGbfsRoutes } from './gbfsRoutes.js';
import type { Simulator } from './simulator.js';
import { registerTompRoutes } from './tompRoutes.js';

const ROUTES_BY_PREFIX = {
  '/bikes/gbfs': registerGbfsRoutes,
  '/bikes/tomp': registerTompRoutes,
};

/** Serves what a real operator would: GBFS feeds and the TOMP API. */
export function registerOperatorRoutes(api: Api, simulator: Simulator): void {
  for (const [prefix, registerRoutes] of Object.entries(ROUTES_BY_PREFIX)) {
    api.register(
      (scope, _options, done) => {
        scope.addHook('onRequest', async (_request, reply) => {
          if (simulator.settings.availability === 'down') {
            await reply.status(503).send();
          }
        });
        registerRoutes(scope, simulator);
        done();
      },
      { prefix }
    );
  }
}
