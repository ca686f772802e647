import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import {
  getReceipt,
  requestReceiptMail,
} from '../../services/receipts/receipts.js';
import type { Api } from '../Api.js';
import {
  emptyResponseSchema,
  idParamsSchema,
  localizedTextSchema,
} from '../commonSchemas.js';
import { orderLineSchema, orderTypeSchema } from './orderSchemas.js';

const refundSchema = z
  .object({
    id: z.uuid(),
    amountMinor: z.int(),
    status: z.enum(['pending', 'succeeded']),
    createdAt: z.date(),
  })
  .meta({ id: 'Refund' });

const receiptSchema = z
  .object({
    orderId: z.uuid(),
    number: z.string(),
    type: orderTypeSchema,
    issuedAt: z.date(),
    seller: z.object({
      name: z.string(),
      taxId: z.string(),
      address: z.string(),
    }),
    lines: z.array(orderLineSchema),
    details: localizedTextSchema.nullable(),
    totalMinor: z.int(),
    currency: z.string(),
    vatPercent: z.int(),
    vatMinor: z.int(),
    card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
    refunds: z.array(refundSchema),
  })
  .meta({ id: 'Receipt' });

export function registerReceiptRoutes(api: Api, context: AppContext): void {
  api.get(
    '/orders/:id/receipt',
    {
      schema: {
        operationId: 'getReceipt',
        params: idParamsSchema,
        response: { 200: receiptSchema },
      },
    },
    ({ rider, params }) => getReceipt(context, rider.userId, params.id)
  );

  api.post(
    '/orders/:id/receipt/email',
    {
      schema: {
        operationId: 'emailReceipt',
        params: idParamsSchema,
        response: { 202: emptyResponseSchema },
      },
    },
    async ({ rider, params }, reply) => {
      await requestReceiptMail(context, rider.userId, params.id);
      return reply.status(202).send();
    }
  );
}
