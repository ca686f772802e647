import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { extendSession } from '../../services/parking/extendSession.js';
import { STEP_MINUTES } from '../../services/parking/pricing.js';
import { listSessions, readSession } from '../../services/parking/sessions.js';
import { startSession } from '../../services/parking/startSession.js';
import { stopSession } from '../../services/parking/stopSession.js';
import type { Api } from '../Api.js';
import { createListSchema, idParamsSchema } from '../commonSchemas.js';
import { cursorSchema } from '../sales/cursorSchema.js';
import {
  idempotencyHeadersSchema,
  paymentFieldsShape,
  readPayment,
} from '../sales/orderSchemas.js';
import {
  sessionSchema,
  sessionWithOrderSchema,
  zoneCodeSchema,
} from './schemas.js';

const sessionFilterSchema = z.object({
  segment: z.enum(['active', 'history']).optional(),
  cursor: cursorSchema.optional(),
});

const extensionSchema = z.object({
  durationMinutes: z.int32().min(STEP_MINUTES).multipleOf(STEP_MINUTES),
  ...paymentFieldsShape,
});

const newSessionSchema = extensionSchema.extend({
  vehicleId: z.uuid(),
  zoneCode: zoneCodeSchema,
});

export function registerSessionRoutes(api: Api, context: AppContext): void {
  api.get(
    '/parking/sessions',
    {
      schema: {
        operationId: 'listParkingSessions',
        querystring: sessionFilterSchema,
        response: { 200: createListSchema(sessionSchema) },
      },
    },
    ({ rider, query }) => listSessions(context, rider.userId, query)
  );

  api.post(
    '/parking/sessions',
    {
      schema: {
        operationId: 'startParkingSession',
        headers: idempotencyHeadersSchema,
        body: newSessionSchema,
        response: { 201: sessionWithOrderSchema },
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(await startSession(context, readPayment(request), request.body))
  );

  api.get(
    '/parking/sessions/:id',
    {
      schema: {
        operationId: 'getParkingSession',
        params: idParamsSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ rider, params }) => readSession(context, rider.userId, params.id)
  );

  api.post(
    '/parking/sessions/:id/extend',
    {
      schema: {
        operationId: 'extendParkingSession',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: extensionSchema,
        response: { 201: sessionWithOrderSchema },
      },
    },
    async (request, reply) => {
      const session = await extendSession(
        context,
        readPayment(request),
        request.params.id,
        request.body.durationMinutes
      );
      return reply.status(201).send(session);
    }
  );

  api.post(
    '/parking/sessions/:id/stop',
    {
      schema: {
        operationId: 'stopParkingSession',
        params: idParamsSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ rider, params }) => stopSession(context, rider.userId, params.id)
  );
}
