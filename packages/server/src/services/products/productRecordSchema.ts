// One row of the catalogue file. docs/payments.md describes the columns.
import { z } from 'zod';
import { CURRENCY } from '../../config/paymentConfig.js';
import { PRODUCT_KINDS } from '../../db/tables/ticket.js';
import { parseAmountMinor } from '../../helpers/parseAmount.js';

const MAX_PERIOD_DAYS = 366;
const MAX_VALIDITY_MINUTES = MAX_PERIOD_DAYS * 24 * 60;
/** Longer than the grace period, so a late renewal still pays for future days. */
const MIN_PERIOD_DAYS = 7;

const textSchema = z
  .string()
  .min(1, 'expected a text')
  .max(120, 'expected at most 120 characters');

function createOptionalCountSchema(minimum: number, maximum: number) {
  const message = `expected a whole number from ${minimum} to ${maximum}`;
  return z
    .string()
    .regex(/^(\d+([.,]00?)?)?$/, message)
    .transform(text => (text ? parseInt(text, 10) : null))
    .pipe(z.number().min(minimum, message).max(maximum, message).nullable());
}

const columnsSchema = z.object({
  id: z
    .string()
    .toLowerCase()
    .regex(/^[\w-]{1,24}$/, 'expected 1 to 24 letters, digits, "-" or "_"'),
  kind: z
    .string()
    .toLowerCase()
    .pipe(z.enum(PRODUCT_KINDS, `expected one of ${PRODUCT_KINDS.join(', ')}`)),
  price_ron: z
    .string()
    .transform(parseAmountMinor)
    .pipe(z.number('expected a price such as 4.50').positive()),
  validity_minutes: createOptionalCountSchema(1, MAX_VALIDITY_MINUTES),
  period_days: createOptionalCountSchema(MIN_PERIOD_DAYS, MAX_PERIOD_DAYS),
  fare_zones: z
    .string()
    .transform(text => text.split(/\s*[|,;]\s*/).filter(Boolean)),
  name_ro: textSchema,
  name_en: textSchema,
  description_ro: textSchema,
  description_en: textSchema,
  area_ro: textSchema,
  area_en: textSchema,
});

export const PRODUCT_COLUMNS = Object.keys(columnsSchema.shape);

export const productRecordSchema = columnsSchema
  .refine(row => (row.kind === 'subscription') === (row.period_days !== null), {
    path: ['period_days'],
    message: 'expected a value for a subscription, and none for a ticket',
  })
  .refine(
    row => (row.kind === 'subscription') === (row.validity_minutes === null),
    {
      path: ['validity_minutes'],
      message: 'expected a value for a ticket, and none for a subscription',
    }
  )
  .transform(row => ({
    id: row.id,
    kind: row.kind,
    name: { ro: row.name_ro, en: row.name_en },
    description: { ro: row.description_ro, en: row.description_en },
    validityArea: { ro: row.area_ro, en: row.area_en },
    fareZones: row.fare_zones,
    validityMinutes: row.validity_minutes,
    periodDays: row.period_days,
    priceMinor: row.price_ron,
    currency: CURRENCY,
  }));

export type CatalogueProduct = z.output<typeof productRecordSchema>;
