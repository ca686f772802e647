import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { endRide } from '../../services/bikes/endRide.js';
import { payRide } from '../../services/bikes/payRide.js';
import { describeRide } from '../../services/bikes/rides.js';
import { startRide } from '../../services/bikes/startRide.js';
import { describeOrder } from '../../services/orders/orderQueries.js';
import type { Api } from '../Api.js';
import { idParamsSchema } from '../commonSchemas.js';
import {
  idempotencyHeadersSchema,
  orderSchema,
  paymentFieldsShape,
  readPayment,
} from '../sales/orderSchemas.js';
import {
  bikeIdSchema,
  bikeRideSchema,
  bikeTariffSchema,
  stationIdSchema,
} from './schemas.js';

const newRideSchema = z.object({
  bikeId: bikeIdSchema,
  stationId: stationIdSchema,
  expectedTariff: bikeTariffSchema,
});

export function registerRideActionRoutes(api: Api, context: AppContext): void {
  api.post(
    '/bikes/rides',
    {
      schema: {
        operationId: 'startBikeRide',
        headers: idempotencyHeadersSchema,
        body: newRideSchema,
        response: { 201: bikeRideSchema },
      },
    },
    async ({ rider, headers, body }, reply) => {
      const ride = await startRide(context, {
        ...body,
        userId: rider.userId,
        idempotencyKey: headers['idempotency-key'],
      });
      return reply.status(201).send(describeRide(ride));
    }
  );

  api.post(
    '/bikes/rides/:id/end',
    {
      schema: {
        operationId: 'endBikeRide',
        params: idParamsSchema,
        body: z.object({ stationId: stationIdSchema }),
        response: { 200: bikeRideSchema },
      },
    },
    async ({ rider, params, body }) =>
      describeRide(
        await endRide(context, rider.userId, { ...body, rideId: params.id })
      )
  );

  api.post(
    '/bikes/rides/:id/pay',
    {
      schema: {
        operationId: 'payBikeRide',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: z.object(paymentFieldsShape),
        response: { 201: orderSchema },
      },
    },
    async (request, reply) => {
      const order = await payRide(
        context,
        readPayment(request),
        request.params.id
      );
      return reply.status(201).send(describeOrder(order));
    }
  );
}
