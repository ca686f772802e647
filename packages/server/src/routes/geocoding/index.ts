import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { PLACE_CATEGORIES } from '../../planner/places/placeData.js';
import {
  reverseGeocode,
  searchPlaces,
} from '../../services/geocoding/geocoding.js';
import type { Api } from '../Api.js';
import {
  createListSchema,
  latitudeQuerySchema,
  longitudeQuerySchema,
} from '../commonSchemas.js';

const placeSchema = z
  .object({
    name: z.string(),
    category: z.enum(PLACE_CATEGORIES).meta({ id: 'PlaceCategory' }),
    description: z.string().nullable().describe('An address or a district'),
    lat: z.number(),
    lon: z.number(),
  })
  .meta({ id: 'Place' });

const pointQuerySchema = z.object({
  lat: latitudeQuerySchema,
  lon: longitudeQuerySchema,
});

const searchQuerySchema = pointQuerySchema
  .partial()
  .extend({ query: z.string().trim().min(1).max(100) })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'expected both lat and lon, or neither'
  );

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
    ({ query: { query, lat, lon } }) => {
      const hasOrigin = lat !== undefined && lon !== undefined;
      const origin = hasOrigin ? { lat, lon } : undefined;
      return { items: searchPlaces(context, query, origin) };
    }
  );

  api.get(
    '/geocoding/reverse',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'reverseGeocode',
        querystring: pointQuerySchema,
        response: { 200: z.object({ place: placeSchema.nullable() }) },
      },
    },
    ({ query }) => ({ place: reverseGeocode(context, query) })
  );
}
