// Without BIKE_GBFS_URL the city has no bikes; without the TOMP settings, no unlocking.
import { z } from 'zod';
import {
  baseUrlSchema,
  httpUrlSchema,
  secretSchema,
} from './variableSchemas.js';

const amountSchema = z.coerce.number().int().max(100_000);

export const bikeConfigShape = {
  BIKE_GBFS_URL: httpUrlSchema.optional(),
  BIKE_TOMP_URL: baseUrlSchema.optional(),
  BIKE_TOMP_API_KEY: z.string().optional(),
  BIKE_TOMP_MAAS_ID: z.string().default('drumo'),
  BIKE_CALLBACK_API_KEY: secretSchema.optional(),
  BIKE_QR_CODE_PREFIX: z.string().default('drumo://bikes/'),
  BIKE_UNLOCK_FEE_MINOR: amountSchema.min(0).default(200),
  BIKE_RATE_PER_MINUTE_MINOR: amountSchema.min(1).default(20),
};
