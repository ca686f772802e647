import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { getDepartureBoard } from '../../services/transit/departures.js';
import type { Api } from '../Api.js';
import { instantInputSchema, localizedTextSchema } from '../commonSchemas.js';
import { lineSchema, stopReferenceSchema, stopSchema } from './schemas.js';

const departureSchema = z
  .object({
    id: z.string(),
    stopId: z.string(),
    platformCode: z.string().nullable(),
    line: lineSchema,
    direction: z.string(),
    time: z.date(),
    scheduledTime: z.date(),
    realtime: z.boolean(),
    cancelled: z.boolean(),
  })
  .meta({ id: 'Departure' });

const serviceAlertSchema = z
  .object({
    id: z.string(),
    title: localizedTextSchema,
    description: localizedTextSchema.nullable(),
  })
  .meta({ id: 'ServiceAlert' });

const departureBoardSchema = z
  .object({
    stop: stopSchema,
    time: z.date(),
    items: z.array(departureSchema),
    alerts: z.array(serviceAlertSchema),
    isTimetableExpired: z.boolean(),
  })
  .meta({ id: 'DepartureBoard' });

export function registerDepartureRoutes(api: Api, context: AppContext): void {
  api.get(
    '/departures',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listDepartures',
        querystring: stopReferenceSchema.extend({
          time: instantInputSchema.optional(),
        }),
        response: { 200: departureBoardSchema },
      },
    },
    ({ query }) => getDepartureBoard(context, query.stopId, query.time)
  );
}
