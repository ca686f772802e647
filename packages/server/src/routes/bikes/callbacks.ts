// The app's side of TOMP-API: the operator posts leg events here.
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { UnauthorizedError } from '../../errors/ApiError.js';
import { isSameSecret } from '../../helpers/secrets.js';
import {
  convertLegEvent,
  legEventSchema,
  TOMP_CALLBACK_PATH,
} from '../../integrations/bikes/tompSchemas.js';
import { receiveRideReport } from '../../services/bikes/rideReports.js';
import type { Api } from '../Api.js';
import { emptyResponseSchema } from '../commonSchemas.js';

function authenticateOperator(request: FastifyRequest, expectedKey?: string) {
  const apiKey = String(request.headers['x-api-key'] ?? '');
  if (!expectedKey || !isSameSecret(apiKey, expectedKey)) {
    throw new UnauthorizedError(
      'unauthorized',
      'Header X-API-Key is missing or unknown'
    );
  }
}

export function registerCallbackRoutes(api: Api, context: AppContext): void {
  api.post(
    `${TOMP_CALLBACK_PATH}/legs/:legId/events`,
    {
      config: { access: 'public' },
      preValidation(request, _reply, done) {
        authenticateOperator(request, context.config.BIKE_CALLBACK_API_KEY);
        done();
      },
      schema: {
        operationId: 'receiveBikeLegEvent',
        description: 'Requires BIKE_CALLBACK_API_KEY in the header X-API-Key.',
        params: z.object({ legId: z.string() }),
        body: legEventSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ params, body }, reply) => {
      await receiveRideReport(context, params.legId, convertLegEvent(body));
      return reply.status(204).send();
    }
  );
}
