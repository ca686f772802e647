import { readFile } from 'node:fs/promises';
import { importProducts } from '../services/products/importProducts.js';
import { formatMoney } from '../views/formatters.js';
import { resolveInputPath } from './resolveInputPath.js';
import { runDatabaseCommand } from './runCommand.js';

const USAGE = 'npm run import:products -- <products.csv>';

await runDatabaseCommand(async database => {
  const csvBytes = await readFile(resolveInputPath(process.argv[2], USAGE));
  const { products, withdrawnIds } = await importProducts(database, csvBytes);
  for (const { id, name, priceMinor } of products) {
    console.log(`On sale: ${id}, ${name.en}, ${formatMoney(priceMinor, 'en')}`);
  }
  for (const id of withdrawnIds) console.log(`Withdrawn: ${id}`);
});
