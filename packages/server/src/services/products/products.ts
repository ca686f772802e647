import type { Database } from '../../db/database.js';
import { prepareQuery } from '../../db/preparedQueries.js';
import type { ProductRow } from '../../db/tables/ticket.js';
import { ConflictError, NotFoundError } from '../../errors/ApiError.js';

/** Returns the products on sale, in the catalogue's order. */
export function listProducts(database: Database): Promise<ProductRow[]> {
  return database
    .selectFrom('products')
    .selectAll()
    .where('active', '=', true)
    .orderBy('sortIndex')
    .execute();
}

const selectProduct = prepareQuery<{ productId: string }>()(
  (database, bindValue) =>
    database
      .selectFrom('products')
      .selectAll()
      .where('id', '=', bindValue('productId'))
);

export async function getProduct(
  database: Database,
  productId: string
): Promise<ProductRow> {
  const [product] = await selectProduct(database, { productId });
  if (!product) {
    throw new NotFoundError('not_found', `Product ${productId} not found`);
  }
  return product;
}

export function assertOnSale(product: Pick<ProductRow, 'id' | 'active'>): void {
  if (!product.active) {
    throw new ConflictError(
      'product_unavailable',
      `Product ${product.id} is no longer on sale`
    );
  }
}
