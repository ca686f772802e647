import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import {
  addVehicle,
  listVehicles,
  removeVehicle,
} from '../../services/vehicles/vehicles.js';
import type { Api } from '../Api.js';
import {
  createListSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '../commonSchemas.js';
import { plateSchema } from './schemas.js';

const vehicleSchema = z
  .object({ id: z.uuid(), plate: z.string(), label: z.string().nullable() })
  .meta({ id: 'Vehicle' });

const labelSchema = z.string().trim().max(40).meta({ id: 'VehicleLabel' });

const newVehicleSchema = z.object({
  plate: plateSchema,
  label: labelSchema.transform(label => label || null).nullish(),
});

export function registerVehicleRoutes(api: Api, context: AppContext): void {
  api.get(
    '/vehicles',
    {
      schema: {
        operationId: 'listVehicles',
        response: { 200: createListSchema(vehicleSchema) },
      },
    },
    async ({ rider }) => ({
      items: await listVehicles(context.database, rider.userId),
    })
  );

  api.post(
    '/vehicles',
    {
      schema: {
        operationId: 'addVehicle',
        body: newVehicleSchema,
        response: { 201: vehicleSchema },
      },
    },
    async ({ rider, body }, reply) =>
      reply.status(201).send(await addVehicle(context, rider.userId, body))
  );

  api.delete(
    '/vehicles/:id',
    {
      schema: {
        operationId: 'removeVehicle',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ rider, params }, reply) => {
      await removeVehicle(context, rider.userId, params.id);
      return reply.status(204).send();
    }
  );
}
