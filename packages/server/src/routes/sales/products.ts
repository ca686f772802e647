import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { PRODUCT_KINDS } from '../../db/tables/ticket.js';
import { getVatRates } from '../../services/orders/vat.js';
import { listProducts } from '../../services/products/products.js';
import type { Api } from '../Api.js';
import { createListSchema, localizedTextSchema } from '../commonSchemas.js';

export const productKindSchema = z
  .enum(PRODUCT_KINDS)
  .meta({ id: 'ProductKind' });

const productSchema = z
  .object({
    id: z.string(),
    kind: productKindSchema,
    name: localizedTextSchema,
    description: localizedTextSchema,
    validityArea: localizedTextSchema,
    fareZones: z.array(z.string()),
    validityMinutes: z.int().nullable(),
    periodDays: z.int().nullable(),
    priceMinor: z.int(),
    currency: z.string(),
    active: z.boolean(),
  })
  .meta({ id: 'Product' });

const vatRatesSchema = z
  .object({
    ticket: z.int(),
    subscription: z.int(),
    parking: z.int(),
    bike: z.int(),
  })
  .meta({ id: 'VatRates', description: 'Percent by order type' });

export function registerProductRoutes(api: Api, context: AppContext): void {
  api.get(
    '/products',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listProducts',
        response: { 200: createListSchema(productSchema) },
      },
    },
    async () => ({ items: await listProducts(context.database) })
  );

  api.get(
    '/vat-rates',
    {
      config: { access: 'public' },
      schema: { operationId: 'getVatRates', response: { 200: vatRatesSchema } },
    },
    () => getVatRates(context.config)
  );
}
