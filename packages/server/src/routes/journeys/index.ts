import type { AppContext } from '../../appContext.js';
import { listJourneys } from '../../services/journeys/listJourneys.js';
import type { Api } from '../Api.js';
import { createListSchema } from '../commonSchemas.js';
import { journeyQuerySchema, journeySchema } from './schemas.js';

export function registerJourneyRoutes(api: Api, context: AppContext): void {
  api.get(
    '/journeys',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listJourneys',
        querystring: journeyQuerySchema,
        response: { 200: createListSchema(journeySchema) },
      },
    },
    async ({ query }) => ({
      items: await listJourneys(context, {
        from: { lat: query.fromLat, lon: query.fromLon },
        to: { lat: query.toLat, lon: query.toLon },
        time: query.time ?? context.clock.getCurrentTime(),
        arriveBy: query.arriveBy,
        modes: query.modes,
      }),
    })
  );
}
