import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { PLACE_CATEGORIES } from '../../planner/places/placeData.js';
import {
  reverseGeocode,
  searchPlaces,
} from '../../services/geocoding/geocoding.js';
import type { Api } from '../Api.js';
import { createListSchema } from '../commonSchemas.js';
import {
  optionalPositionQuerySchema,
  positionQuerySchema,
  readPosition,
} from '../positionQuery.js';

const placeSchema = z
  .object({
    name: z.string(),
    category: z.enum(PLACE_CATEGORIES).meta({ id: 'PlaceCategory' }),
    description: z.string().nullable().describe('An address or a district'),
    lat: z.number(),
    lon: z.number(),
  })
  .meta({ id: 'Place' });

const searchQuerySchema = optionalPositionQuerySchema.safeExtend({
  query: z.string().trim().min(1).max(100),
});

export function registerGeocodingRoutes(api: Api, context: AppContext): void {
  api.get(
    '/geocoding/search',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'searchPlaces',
        querystring: searchQuerySchema,
        response: { 200: createListSchema(placeSchema) },
      },
    },
    ({ query }) => ({
      items: searchPlaces(context, query.query, readPosition(query)),
    })
  );

  api.get(
    '/geocoding/reverse',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'reverseGeocode',
        querystring: positionQuerySchema,
        response: { 200: z.object({ place: placeSchema.nullable() }) },
      },
    },
    ({ query }) => ({ place: reverseGeocode(context, query) })
  );
}
