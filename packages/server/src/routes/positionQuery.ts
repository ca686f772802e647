import { z } from 'zod';
import type { Coordinates } from '../planner/geometry/distance.js';
import { latitudeQuerySchema, longitudeQuerySchema } from './commonSchemas.js';

export const positionQuerySchema = z.object({
  lat: latitudeQuerySchema,
  lon: longitudeQuerySchema,
});

export const optionalPositionQuerySchema = positionQuerySchema
  .partial()
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'expected both lat and lon, or neither'
  );

export function readPosition({
  lat,
  lon,
}: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}
