import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { listStops } from '../../services/transit/stops.js';
import type { Api } from '../Api.js';
import { createListSchema } from '../commonSchemas.js';
import { optionalPositionQuerySchema, readPosition } from '../positionQuery.js';
import { stopSchema } from './schemas.js';

const stopQuerySchema = optionalPositionQuerySchema
  .safeExtend({ query: z.string().trim().min(1).max(100).optional() })
  .refine(
    ({ query, lat }) => query !== undefined || lat !== undefined,
    'expected query, or lat and lon'
  );

export function registerStopRoutes(api: Api, context: AppContext): void {
  api.get(
    '/stops',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listStops',
        querystring: stopQuerySchema,
        response: { 200: createListSchema(stopSchema) },
      },
    },
    ({ query }) => ({
      items: listStops(context, query.query, readPosition(query)),
    })
  );
}
