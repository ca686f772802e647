import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import {
  addFavouriteStop,
  listFavouriteStops,
  removeFavouriteStop,
} from '../../services/transit/favouriteStops.js';
import type { Api } from '../Api.js';
import { createListSchema, emptyResponseSchema } from '../commonSchemas.js';
import { stopReferenceSchema } from './schemas.js';

const favouriteStopSchema = z
  .object({ id: z.uuid(), stopId: z.string(), name: z.string() })
  .meta({ id: 'FavouriteStop' });

export function registerFavouriteStopRoutes(
  api: Api,
  context: AppContext
): void {
  api.get(
    '/favourite-stops',
    {
      schema: {
        operationId: 'listFavouriteStops',
        response: { 200: createListSchema(favouriteStopSchema) },
      },
    },
    async ({ rider }) => ({
      items: await listFavouriteStops(context.database, rider.userId),
    })
  );

  api.post(
    '/favourite-stops',
    {
      schema: {
        operationId: 'addFavouriteStop',
        body: stopReferenceSchema,
        response: { 201: favouriteStopSchema },
      },
    },
    async ({ rider, body }, reply) =>
      reply
        .status(201)
        .send(await addFavouriteStop(context, rider.userId, body.stopId))
  );

  api.delete(
    '/favourite-stops',
    {
      schema: {
        operationId: 'removeFavouriteStop',
        querystring: stopReferenceSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ rider, query }, reply) => {
      await removeFavouriteStop(context.database, rider.userId, query.stopId);
      return reply.status(204).send();
    }
  );
}
