import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { getCity } from '../../services/transit/city.js';
import type { Api } from '../Api.js';
import { coordinatesSchema } from '../commonSchemas.js';

const boundsSchema = z
  .object({
    south: z.number(),
    west: z.number(),
    north: z.number(),
    east: z.number(),
  })
  .meta({ id: 'Bounds' });

const citySchema = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    centre: coordinatesSchema.nullable(),
    bounds: boundsSchema.nullable(),
    attributions: z.array(z.string()),
  })
  .meta({ id: 'City' });

export function registerCityRoutes(api: Api, context: AppContext): void {
  api.get(
    '/city',
    {
      config: { access: 'public' },
      schema: { operationId: 'getCity', response: { 200: citySchema } },
    },
    () => getCity(context)
  );
}
