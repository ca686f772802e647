import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { listRides } from '../../services/bikes/rideQueries.js';
import {
  describeRide,
  getCurrentRides,
  getRide,
} from '../../services/bikes/rides.js';
import type { Api } from '../Api.js';
import { createListSchema, idParamsSchema } from '../commonSchemas.js';
import { cursorSchema } from '../sales/cursorSchema.js';
import { bikeRideSchema } from './schemas.js';

const currentRidesSchema = z
  .object({
    latestRide: bikeRideSchema.nullable(),
    unpaidRide: bikeRideSchema.nullable(),
  })
  .meta({ id: 'CurrentBikeRides' });

export function registerRideHistoryRoutes(api: Api, context: AppContext): void {
  api.get(
    '/bikes/rides',
    {
      schema: {
        operationId: 'listBikeRides',
        querystring: z.object({ cursor: cursorSchema.optional() }),
        response: { 200: createListSchema(bikeRideSchema) },
      },
    },
    async ({ rider, query }) => {
      const page = await listRides(
        context.database,
        rider.userId,
        query.cursor
      );
      return { ...page, items: page.items.map(describeRide) };
    }
  );

  api.get(
    '/bikes/rides/current',
    {
      schema: {
        operationId: 'getCurrentBikeRides',
        response: { 200: currentRidesSchema },
      },
    },
    ({ rider }) => getCurrentRides(context, rider.userId)
  );

  api.get(
    '/bikes/rides/:id',
    {
      schema: {
        operationId: 'getBikeRide',
        params: idParamsSchema,
        response: { 200: bikeRideSchema },
      },
    },
    ({ rider, params }) => getRide(context, rider.userId, params.id)
  );
}
