import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { getTicket, listTickets } from '../../services/tickets/tickets.js';
import type { Api } from '../Api.js';
import {
  createListSchema,
  idParamsSchema,
  localizedTextSchema,
} from '../commonSchemas.js';
import { cursorSchema } from './cursorSchema.js';
import { productKindSchema } from './products.js';

export const ticketStatusSchema = z
  .enum(['pending', 'active', 'expired', 'refunded'])
  .meta({ id: 'TicketStatus' });

const ticketSchema = z
  .object({
    id: z.uuid(),
    orderId: z.uuid(),
    productId: z.string(),
    productKind: productKindSchema,
    productName: localizedTextSchema,
    validityArea: localizedTextSchema,
    priceMinor: z.int(),
    code: z.string(),
    status: ticketStatusSchema,
    purchasedAt: z.date(),
    validFrom: z.date().nullable(),
    validUntil: z.date().nullable(),
    qrPayload: z.string().nullable(),
  })
  .meta({ id: 'Ticket' });

const ticketFilterSchema = z.object({
  segment: z.enum(['active', 'history']).optional(),
  cursor: cursorSchema.optional(),
});

export function registerTicketRoutes(api: Api, context: AppContext): void {
  api.get(
    '/tickets',
    {
      schema: {
        operationId: 'listTickets',
        querystring: ticketFilterSchema,
        response: { 200: createListSchema(ticketSchema) },
      },
    },
    ({ rider, query }) => listTickets(context, rider.userId, query)
  );

  api.get(
    '/tickets/:id',
    {
      schema: {
        operationId: 'getTicket',
        params: idParamsSchema,
        response: { 200: ticketSchema },
      },
    },
    ({ rider, params }) => getTicket(context, rider.userId, params.id)
  );
}
