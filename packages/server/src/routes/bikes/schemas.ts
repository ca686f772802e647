import { z } from 'zod';
import {
  LATE_UNLOCK_STATES,
  RIDE_FAILURE_REASONS,
  RIDE_PAYMENT_STATUSES,
  RIDE_STATUSES,
} from '../../db/tables/bike.js';

export const bikeIdSchema = z
  .string()
  .regex(/^\d{1,10}$/)
  .meta({ id: 'BikeId', description: 'The number printed on the bike' });

export const stationIdSchema = z.string().min(1).max(200);

export const bikeTariffSchema = z
  .object({ unlockFeeMinor: z.int(), ratePerMinuteMinor: z.int() })
  .meta({ id: 'BikeTariff' });

const bikeStationSchema = z
  .object({
    stationId: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    capacity: z.int(),
    bikesAvailable: z.int(),
    docksAvailable: z.int(),
    isRenting: z.boolean(),
    isReturning: z.boolean(),
    lastReported: z.date().nullable(),
  })
  .meta({ id: 'BikeStation' });

export const bikeStationListSchema = z
  .object({
    items: z.array(bikeStationSchema),
    tariff: bikeTariffSchema,
    qrCodePrefix: z
      .string()
      .describe("Precedes the bikeId in a bike's QR code"),
  })
  .meta({ id: 'BikeStationList' });

export const bikeRideSchema = z
  .object({
    id: z.uuid(),
    bikeId: z.string(),
    status: z.enum(RIDE_STATUSES),
    failureReason: z.enum(RIDE_FAILURE_REASONS).nullable(),
    lateUnlockState: z.enum(LATE_UNLOCK_STATES).nullable(),
    startStationId: z.string(),
    startStationName: z.string(),
    endStationId: z.string().nullable(),
    endStationName: z.string().nullable(),
    tariff: bikeTariffSchema,
    requestedAt: z.date(),
    unlockDeadline: z.date(),
    startedAt: z.date().nullable(),
    endedAt: z.date().nullable(),
    costMinor: z.int().nullable(),
    paymentStatus: z.enum(RIDE_PAYMENT_STATUSES).nullable(),
    orderId: z.uuid().nullable(),
  })
  .meta({ id: 'BikeRide' });
