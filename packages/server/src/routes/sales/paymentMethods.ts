import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { CARD_EXPIRY_STATUSES } from '../../services/cards/cardExpiry.js';
import { setDefaultCard } from '../../services/cards/cards.js';
import {
  listPaymentMethods,
  removePaymentMethod,
} from '../../services/sales/paymentMethods.js';
import type { Api } from '../Api.js';
import {
  createListSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '../commonSchemas.js';

const paymentMethodSchema = z
  .object({
    id: z.uuid(),
    providerRef: z.string(),
    brand: z.string(),
    last4: z.string(),
    expMonth: z.int(),
    expYear: z.int(),
    isDefault: z.boolean(),
    expiryStatus: z.enum(CARD_EXPIRY_STATUSES),
    renewsSubscription: z.boolean(),
  })
  .meta({ id: 'PaymentMethod' });

export function registerPaymentMethodRoutes(
  api: Api,
  context: AppContext
): void {
  api.get(
    '/payment-methods',
    {
      schema: {
        operationId: 'listPaymentMethods',
        response: { 200: createListSchema(paymentMethodSchema) },
      },
    },
    async ({ rider }) => ({
      items: await listPaymentMethods(context, rider.userId),
    })
  );

  api.post(
    '/payment-methods/:id/default',
    {
      schema: {
        operationId: 'setDefaultPaymentMethod',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ rider, params }, reply) => {
      await setDefaultCard(context, rider.userId, params.id);
      return reply.status(204).send();
    }
  );

  api.delete(
    '/payment-methods/:id',
    {
      schema: {
        operationId: 'removePaymentMethod',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ rider, params }, reply) => {
      await removePaymentMethod(context, rider.userId, params.id);
      return reply.status(204).send();
    }
  );
}
