import { z } from 'zod';
import {
  BILLING_MODES,
  PARKING_SESSION_STATUSES,
} from '../../db/tables/parking.js';
import { DURATION_LIMIT_REASONS } from '../../services/parking/durationLimit.js';
import { orderSchema } from '../sales/orderSchemas.js';

export const zoneCodeSchema = z.string().trim().min(1).max(24);

const tariffShape = {
  ratePer15MinMinor: z.int(),
  maxMinutes: z.int(),
  billingMode: z.enum(BILLING_MODES).meta({ id: 'ParkingBillingMode' }),
};

const durationLimitSchema = z
  .object({ minutes: z.int(), reason: z.enum(DURATION_LIMIT_REASONS) })
  .meta({
    id: 'ParkingDurationLimit',
    description: 'The longest duration on sale; 0 if nothing is',
  });

export const zoneSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    polygon: z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.number().array().array().array().array(),
    }),
    ...tariffShape,
    activeHours: z.string(),
    isFreeNow: z.boolean(),
    nextChangeAt: z
      .date()
      .nullable()
      .describe('When paid hours next end or resume; null if never'),
    durationLimit: durationLimitSchema,
  })
  .meta({ id: 'ParkingZone' });

const paymentSchema = z
  .object({
    orderId: z.uuid(),
    durationMinutes: z.int(),
    amountMinor: z.int(),
    refundedMinor: z.int(),
  })
  .meta({ id: 'ParkingPayment' });

export const sessionSchema = z
  .object({
    id: z.uuid(),
    vehicleId: z.uuid().nullable(),
    plate: z.string(),
    zoneCode: z.string(),
    zoneName: z.string(),
    ...tariffShape,
    status: z.enum(PARKING_SESSION_STATUSES),
    startAt: z.date(),
    endAt: z.date(),
    amountMinor: z
      .int()
      .describe('Paid less refunded; the price while pending'),
    orderIds: z.array(z.uuid()),
    payments: z.array(paymentSchema).describe('The paid orders, oldest first'),
    pendingOrderId: z.uuid().nullable(),
    extensionLimit: durationLimitSchema.nullable(),
  })
  .meta({ id: 'ParkingSession' });

export const sessionWithOrderSchema = sessionSchema
  .extend({ order: orderSchema })
  .meta({ id: 'ParkingSessionWithOrder' });
