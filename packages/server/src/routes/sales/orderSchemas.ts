// Parts of every route that moves money.
import { z } from 'zod';
import {
  ORDER_FAILURE_REASONS,
  ORDER_STATUSES,
  ORDER_TYPES,
} from '../../db/tables/payment.js';
import type { RiderPayment } from '../../services/orders/placeOrder.js';
import { localizedTextSchema } from '../commonSchemas.js';

export const idempotencyKeySchema = z.string().regex(/^[\w.:-]{1,100}$/);

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': idempotencyKeySchema,
});

export const paymentFieldsShape = {
  paymentMethodId: z.uuid(),
  expectedAmountMinor: z
    .int32()
    .nonnegative()
    .describe('The total that the rider was shown'),
};

export const orderTypeSchema = z.enum(ORDER_TYPES).meta({ id: 'OrderType' });

export const orderLineSchema = z
  .object({
    description: localizedTextSchema,
    quantity: z.int(),
    unitPriceMinor: z.int(),
  })
  .meta({ id: 'OrderLine' });

export const failureReasonSchema = z
  .enum(ORDER_FAILURE_REASONS)
  .meta({ id: 'OrderFailureReason' });

export const orderSchema = z
  .object({
    id: z.uuid(),
    type: orderTypeSchema,
    status: z.enum(ORDER_STATUSES).meta({ id: 'OrderStatus' }),
    amountMinor: z.int(),
    refundedMinor: z.int(),
    currency: z.string(),
    lines: z.array(orderLineSchema),
    details: localizedTextSchema.nullable(),
    failureReason: failureReasonSchema.nullable(),
    challengeUrl: z
      .string()
      .nullable()
      .describe('The page to show while the bank waits for the rider'),
    receiptNumber: z.string().nullable(),
    createdAt: z.date(),
    expiresAt: z.date(),
    paidAt: z.date().nullable(),
  })
  .meta({ id: 'Order' });

interface PaymentRouteRequest {
  rider: { userId: string };
  headers: { 'idempotency-key': string };
  body: { paymentMethodId: string; expectedAmountMinor: number };
}

export function readPayment(request: PaymentRouteRequest): RiderPayment {
  return {
    userId: request.rider.userId,
    idempotencyKey: request.headers['idempotency-key'],
    paymentMethodId: request.body.paymentMethodId,
    expectedAmountMinor: request.body.expectedAmountMinor,
  };
}
