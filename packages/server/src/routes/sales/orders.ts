import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import {
  cancelRiderOrder,
  pollOrder,
  pollOrderByKey,
} from '../../services/fulfilment/riderOrders.js';
import {
  describeOrder,
  listOrders,
} from '../../services/orders/orderQueries.js';
import { purchaseProduct } from '../../services/sales/purchaseProduct.js';
import type { Api } from '../Api.js';
import { createListSchema, idParamsSchema } from '../commonSchemas.js';
import { cursorSchema } from './cursorSchema.js';
import {
  idempotencyHeadersSchema,
  idempotencyKeySchema,
  orderSchema,
  paymentFieldsShape,
  readPayment,
} from './orderSchemas.js';

const newOrderSchema = z.object({
  productId: z.string().min(1).max(64),
  quantity: z.int().min(1).max(10),
  ...paymentFieldsShape,
});

const orderFilterSchema = z.object({
  hasReceipt: z.stringbool().optional(),
  cursor: cursorSchema.optional(),
});

export function registerOrderRoutes(api: Api, context: AppContext): void {
  api.post(
    '/orders',
    {
      schema: {
        operationId: 'createOrder',
        headers: idempotencyHeadersSchema,
        body: newOrderSchema,
        response: { 201: orderSchema },
      },
    },
    async (request, reply) => {
      const payment = readPayment(request);
      const order = await purchaseProduct(context, payment, request.body);
      return reply.status(201).send(describeOrder(order));
    }
  );

  api.get(
    '/orders',
    {
      schema: {
        operationId: 'listOrders',
        querystring: orderFilterSchema,
        response: { 200: createListSchema(orderSchema) },
      },
    },
    ({ rider, query }) => listOrders(context.database, rider.userId, query)
  );

  api.get(
    '/orders/:id',
    {
      schema: {
        operationId: 'getOrder',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    ({ rider, params }) => pollOrder(context, rider.userId, params.id)
  );

  api.get(
    '/orders/by-key/:idempotencyKey',
    {
      schema: {
        operationId: 'getOrderByKey',
        params: z.object({ idempotencyKey: idempotencyKeySchema }),
        response: { 200: orderSchema },
      },
    },
    ({ rider, params }) =>
      pollOrderByKey(context, rider.userId, params.idempotencyKey)
  );

  api.post(
    '/orders/:id/cancel',
    {
      schema: {
        operationId: 'cancelOrder',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    ({ rider, params }) => cancelRiderOrder(context, rider.userId, params.id)
  );
}
