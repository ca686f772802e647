import type { Database } from '../../db/database.js';
import type { ProductRow } from '../../db/tables/ticket.js';
import { OperatorError } from '../../errors/OperatorError.js';
import { parseCatalogue } from './parseCatalogue.js';
import type { CatalogueProduct } from './productRecordSchema.js';

/** Subscribers agreed to a price for a period of this length. */
function assertSamePeriod(product: CatalogueProduct, previous?: ProductRow) {
  if (previous && previous.periodDays !== product.periodDays) {
    throw new OperatorError(
      `period_days of product ${product.id} cannot change from ${previous.periodDays ?? 'none'} to ${product.periodDays ?? 'none'}; use a new id`
    );
  }
}

/** Replaces the catalogue, all or nothing. A product that the file omits is withdrawn. */
export async function importProducts(database: Database, csvBytes: Uint8Array) {
  const products = parseCatalogue(csvBytes);
  return database.transaction().execute(async transaction => {
    const previousProducts = await transaction
      .selectFrom('products')
      .selectAll()
      .execute();
    await transaction.updateTable('products').set({ active: false }).execute();

    for (const [sortIndex, product] of products.entries()) {
      assertSamePeriod(
        product,
        previousProducts.find(({ id }) => id === product.id)
      );
      const row = { ...product, sortIndex, active: true };
      await transaction
        .insertInto('products')
        .values(row)
        .onConflict(conflict => conflict.column('id').doUpdateSet(row))
        .execute();
    }

    const withdrawnIds = previousProducts
      .filter(
        ({ id, active }) =>
          active && !products.some(product => product.id === id)
      )
      .map(({ id }) => id);
    return { products, withdrawnIds };
  });
}
