import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { SUBSCRIPTION_STATUSES } from '../../db/tables/ticket.js';
import { describeOrder } from '../../services/orders/orderQueries.js';
import { resumeRenewal } from '../../services/subscriptions/autoRenewal.js';
import { listSubscriptionDescriptions } from '../../services/subscriptions/describeSubscription.js';
import type { Api } from '../Api.js';
import {
  createListSchema,
  idParamsSchema,
  localizedTextSchema,
} from '../commonSchemas.js';
import {
  idempotencyHeadersSchema,
  orderSchema,
  paymentFieldsShape,
  readPayment,
} from './orderSchemas.js';

const subscriptionSchema = z
  .object({
    id: z.uuid(),
    productId: z.string(),
    productName: localizedTextSchema,
    validityArea: localizedTextSchema,
    periodDays: z.int(),
    code: z.string(),
    status: z.enum(SUBSCRIPTION_STATUSES).meta({ id: 'SubscriptionStatus' }),
    periodStart: z.iso.date(),
    periodEnd: z.iso.date().describe('The last paid day, in city time'),
    graceEnd: z.iso.date(),
    autoRenew: z.boolean(),
    validFrom: z.date(),
    validUntil: z.date(),
    qrPayload: z.string().nullable(),
    canRenew: z.boolean(),
    renewalPriceMinor: z.int(),
    renewalCard: z
      .object({ id: z.uuid(), brand: z.string(), last4: z.string() })
      .nullable(),
    orderId: z.uuid().nullable().describe('The order of the last paid period'),
    pendingOrderId: z.uuid().nullable(),
  })
  .meta({ id: 'Subscription' });

const renewalSchema = z.object({
  ...paymentFieldsShape,
  expectedPeriodEnd: z.iso
    .date()
    .describe('The periodEnd that the rider was shown'),
});

const subscriptionRouteSchema = {
  params: idParamsSchema,
  response: { 200: subscriptionSchema },
};

export function registerSubscriptionRoutes(
  api: Api,
  context: AppContext
): void {
  api.get(
    '/subscriptions',
    {
      schema: {
        operationId: 'listSubscriptions',
        response: { 200: createListSchema(subscriptionSchema) },
      },
    },
    async ({ rider }) => ({
      items: await listSubscriptionDescriptions(context, rider.userId),
    })
  );

  api.get(
    '/subscriptions/:id',
    { schema: { operationId: 'getSubscription', ...subscriptionRouteSchema } },
    ({ rider, params }) =>
      context.subscriptionBilling.getStatus(rider.userId, params.id)
  );

  api.post(
    '/subscriptions/:id/renew',
    {
      schema: {
        operationId: 'renewSubscription',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: renewalSchema,
        response: { 201: orderSchema },
      },
    },
    async (request, reply) => {
      const order = await context.subscriptionBilling.renewSubscription(
        {
          userId: request.rider.userId,
          subscriptionId: request.params.id,
          expectedPeriodEnd: request.body.expectedPeriodEnd,
        },
        readPayment(request)
      );
      return reply.status(201).send(describeOrder(order));
    }
  );

  api.post(
    '/subscriptions/:id/cancel-renewal',
    { schema: { operationId: 'cancelRenewal', ...subscriptionRouteSchema } },
    async ({ rider, params }) => {
      await context.subscriptionBilling.cancelRenewal(rider.userId, params.id);
      return context.subscriptionBilling.getStatus(rider.userId, params.id);
    }
  );

  api.post(
    '/subscriptions/:id/resume-renewal',
    { schema: { operationId: 'resumeRenewal', ...subscriptionRouteSchema } },
    async ({ rider, params }) => {
      await resumeRenewal(context, rider.userId, params.id);
      return context.subscriptionBilling.getStatus(rider.userId, params.id);
    }
  );
}
