import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { listStops } from '../../services/transit/stops.js';
import type { Api } from '../Api.js';
import {
  createListSchema,
  latitudeQuerySchema,
  longitudeQuerySchema,
} from '../commonSchemas.js';
import { stopSchema } from './schemas.js';

const stopQuerySchema = z
  .object({
    query: z.string().trim().min(1).max(100).optional(),
    lat: latitudeQuerySchema.optional(),
    lon: longitudeQuerySchema.optional(),
  })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'expected both lat and lon, or neither'
  )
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
    ({ query }) => ({ items: listStops(context.timetableStore, query) })
  );
}
