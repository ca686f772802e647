import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { THEMES } from '../../db/tables/account.js';
import {
  pollCardSetup,
  startCardSetup,
} from '../../services/cards/cardSetups.js';
import type { Api } from '../Api.js';
import { idParamsSchema, languageSchema } from '../commonSchemas.js';
import { failureReasonSchema } from './orderSchemas.js';

export const pageAppearanceSchema = z.object({
  language: languageSchema,
  theme: z.enum(THEMES),
});

const cardSetupSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(['pending', 'succeeded', 'failed']),
    formUrl: z.string(),
    paymentMethodId: z.uuid().nullable(),
    failureReason: failureReasonSchema.nullable(),
  })
  .meta({ id: 'CardSetup' });

export function registerCardSetupRoutes(api: Api, context: AppContext): void {
  api.post(
    '/card-setups',
    {
      schema: {
        operationId: 'createCardSetup',
        body: pageAppearanceSchema,
        response: { 201: cardSetupSchema },
      },
    },
    async ({ rider, body }, reply) =>
      reply.status(201).send(await startCardSetup(context, rider, body))
  );

  api.get(
    '/card-setups/:id',
    {
      schema: {
        operationId: 'getCardSetup',
        params: idParamsSchema,
        response: { 200: cardSetupSchema },
      },
    },
    ({ rider, params }) => pollCardSetup(context, rider.userId, params.id)
  );
}
