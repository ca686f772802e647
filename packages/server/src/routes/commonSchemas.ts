// Request and response parts that several resources share.
import { z } from 'zod';
import { LANGUAGES } from '../config/language.js';

export const idParamsSchema = z.object({ id: z.uuid() });

export const emptyResponseSchema = z.undefined().describe('No content');

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const localizedTextSchema = z
  .object({ ro: z.string(), en: z.string() })
  .meta({ id: 'LocalizedText' });

export const coordinatesSchema = z
  .object({ lat: z.number(), lon: z.number() })
  .meta({ id: 'Coordinates' });

// `z.coerce.number()` would read an empty parameter as 0.
const numberQuerySchema = z.string().trim().min(1).transform(Number);

export const latitudeQuerySchema = numberQuerySchema.pipe(
  z.number().min(-90).max(90)
);

export const longitudeQuerySchema = numberQuerySchema.pipe(
  z.number().min(-180).max(180)
);

/** An ISO 8601 instant in a request. Responses use `z.date()`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform(value => new Date(value))
  .pipe(z.date().min(new Date('2000-01-01')).max(new Date('2100-01-01')));

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().optional(),
  });
}
