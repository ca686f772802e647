import { readFile } from 'node:fs/promises';
import type { Database } from '../../src/db/database.js';
import { importProducts } from '../../src/services/products/importProducts.js';
import { listProducts } from '../../src/services/products/products.js';

const CATALOGUE_URL = new URL(
  '../../dev/payments/products.csv',
  import.meta.url
);

/** Imports the seed catalogue, unless a catalogue has been imported. */
export async function seedProducts(database: Database): Promise<void> {
  if ((await listProducts(database)).length > 0) return;
  await importProducts(database, await readFile(CATALOGUE_URL));
}
