import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import {
  inspectQrPayload,
  inspectTicketCode,
} from '../../services/sales/inspection.js';
import { listPublicKeys } from '../../services/tickets/qrPayload.js';
import type { Api } from '../Api.js';
import { localizedTextSchema } from '../commonSchemas.js';
import { ticketStatusSchema } from './tickets.js';

const keySetSchema = z
  .object({
    keys: z.array(
      z.object({
        kty: z.literal('OKP'),
        crv: z.literal('Ed25519'),
        kid: z.string(),
        x: z.string(),
      })
    ),
  })
  .meta({ id: 'InspectionKeySet', description: 'A JSON Web Key Set' });

const inspectionRequestSchema = z.union([
  z.object({ qrPayload: z.string().trim().max(4096) }),
  z.object({ code: z.string().max(32) }),
]);

const inspectionSchema = z
  .object({
    isValid: z.boolean(),
    status: z.enum([
      ...ticketStatusSchema.options,
      'past_due',
      'cancelled',
      'unknown',
      'invalid_signature',
    ]),
    ticket: z
      .object({
        code: z.string(),
        productId: z.string(),
        productName: localizedTextSchema,
        validFrom: z.date(),
        validUntil: z.date(),
      })
      .optional(),
  })
  .meta({ id: 'TicketInspection' });

export function registerInspectionRoutes(api: Api, context: AppContext): void {
  api.get(
    '/inspection/keys',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listInspectionKeys',
        response: { 200: keySetSchema },
      },
    },
    () => ({ keys: listPublicKeys(context.config) })
  );

  api.post(
    '/inspection/tickets',
    {
      config: { access: 'inspector' },
      schema: {
        operationId: 'inspectTicket',
        body: inspectionRequestSchema,
        response: { 200: inspectionSchema },
      },
    },
    ({ body }) =>
      'qrPayload' in body
        ? inspectQrPayload(context, body.qrPayload)
        : inspectTicketCode(context, body.code)
  );
}
