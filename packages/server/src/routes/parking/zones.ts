import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { DETECTION_WARNINGS } from '../../services/parking/zoneDetector.js';
import {
  detectZone,
  getZone,
  listZones,
} from '../../services/parking/zones.js';
import type { Api } from '../Api.js';
import {
  createListSchema,
  latitudeQuerySchema,
  longitudeQuerySchema,
} from '../commonSchemas.js';
import { zoneCodeSchema, zoneSchema } from './schemas.js';

const zoneFilterSchema = z.object({
  query: z.string().max(80).optional().describe('Part of a code or name'),
  cursor: z
    .string()
    .regex(/^\d{1,6}$/)
    .transform(Number)
    .optional(),
});

const positionFixSchema = z.object({
  lat: latitudeQuerySchema,
  lon: longitudeQuerySchema,
  accuracyMetres: z.coerce.number().nonnegative().default(0),
});

const detectionSchema = z
  .object({
    zone: zoneSchema.nullable(),
    warning: z
      .enum(DETECTION_WARNINGS)
      .nullable()
      .describe('Why the rider should check the sign'),
  })
  .meta({ id: 'ParkingZoneDetection' });

export function registerZoneRoutes(api: Api, context: AppContext): void {
  api.get(
    '/parking/zones',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listParkingZones',
        querystring: zoneFilterSchema,
        response: { 200: createListSchema(zoneSchema) },
      },
    },
    ({ query }) => listZones(context, query)
  );

  api.get(
    '/parking/zones/:code',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getParkingZone',
        params: z.object({ code: zoneCodeSchema }),
        response: { 200: zoneSchema },
      },
    },
    ({ params }) => getZone(context, params.code)
  );

  api.get(
    '/parking/zone-detection',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'detectParkingZone',
        querystring: positionFixSchema,
        response: { 200: detectionSchema },
      },
    },
    ({ query }) => detectZone(context, query)
  );
}
