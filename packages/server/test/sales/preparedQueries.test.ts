import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { getProduct } from '../../src/services/products/products.js';
import { it as baseIt } from '../support/fixtures.js';
import { seedProducts } from '../support/seedProducts.js';

/** `database` has one connection, which has run the prepared `getProduct`. */
const it = baseIt.extend({
  database: async ({ startServer }, provideFixture) => {
    const { database } = await startServer({
      environment: { DATABASE_POOL_SIZE: '1' },
    });
    await seedProducts(database);
    await getProduct(database, 'day');
    await provideFixture(database);
  },
});

describe('a prepared query', () => {
  it('reuses one statement with new values', async ({ database }) => {
    const product = await getProduct(database, 'timed-60');

    const { rows } = await sql`
      select custom_plans + generic_plans as run_count
      from pg_prepared_statements`.execute(database);
    expect(product.priceMinor).toBe(400);
    expect(rows).toEqual([{ runCount: 2 }]);
  });

  it('recovers after a migration adds a column', async ({ database }) => {
    await sql`alter table products add note text`.execute(database);
    await expect(getProduct(database, 'day')).rejects.toThrow('cached plan');

    expect(await getProduct(database, 'day')).toMatchObject({ note: null });
  });
});
