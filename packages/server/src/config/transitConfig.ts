import { z } from 'zod';
import { httpUrlSchema } from './variableSchemas.js';

export const transitConfigShape = {
  GTFS_REALTIME_TRIP_UPDATES_URL: httpUrlSchema.optional(),
  GTFS_REALTIME_ALERTS_URL: httpUrlSchema.optional(),
  GTFS_REALTIME_POLL_SECONDS: z.coerce.number().min(1).max(60).default(10),
};
