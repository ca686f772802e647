import { describe, expect } from 'vitest';
import { parseAmountMinor } from '../../src/helpers/parseAmount.js';
import { importProducts } from '../../src/services/products/importProducts.js';
import { parseCatalogue } from '../../src/services/products/parseCatalogue.js';
import { it } from '../support/fixtures.js';
import { seedProducts } from '../support/seedProducts.js';
import { listItems } from './salesHelpers.js';

const HEADER =
  'id,kind,price_ron,validity_minutes,period_days,fare_zones,name_ro,name_en,description_ro,description_en,area_ro,area_en';
const ROW =
  'day,day,12.50,1440,,A|B,Bilet de o zi,Day ticket,24 de ore,24 hours,Brașov,Brașov';
const CSV = `${HEADER}\n${ROW}\n`;

async function listPrices(server) {
  const products = await listItems(server.guest, '/products');
  return products.map(({ id, priceMinor }) => `${id} ${priceMinor}`);
}

describe('parseAmountMinor', () => {
  it.for([
    ['4', 400],
    ['4,5', 450],
    ['19.99 RON', 1999],
    ['0.07', 7],
    ['1.234', undefined],
    ['-4', undefined],
    ['', undefined],
  ])('reads "%s" as %s', ([text, expected]) => {
    expect(parseAmountMinor(text)).toBe(expected);
  });
});

describe('parseCatalogue', () => {
  it.for([
    ['commas', CSV],
    ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    [
      'semicolons and a decimal comma',
      CSV.replaceAll(',', ';').replace('12.50', '12,5'),
    ],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a title and empty rows', `Tarife 2027\n\n${HEADER}\n,,,\n${ROW}`],
    [
      'typed column names',
      CSV.replace('id,kind,price_ron', 'ID, Kind, Price RON'),
    ],
    ['decomposed diacritics', CSV.normalize('NFD')],
  ])('reads a file with %s', ([, text]) => {
    expect(parseCatalogue(Buffer.from(text))).toMatchObject([
      {
        id: 'day',
        priceMinor: 1250,
        validityMinutes: 1440,
        fareZones: ['A', 'B'],
        validityArea: { ro: 'Brașov' },
      },
    ]);
  });

  it.for([
    [
      'Line 2: price_ron is "free", expected a price',
      CSV.replace('12.50', 'free'),
    ],
    [
      'Line 2: validity_minutes is "", expected a value',
      CSV.replace('1440', ''),
    ],
    [
      'Line 2: more values than column names',
      CSV.replace('24 hours', '24, hours'),
    ],
    ['Line 2: invalid CSV quoting', CSV.replace('Day ticket', 'Day "ticket')],
    [
      'Line 1: expected one column name_en, found 0',
      CSV.replace('name_en', 'title'),
    ],
    ['Line 3: id day is repeated', CSV + ROW],
    ['The file has no product rows', HEADER],
    ['No header row found', ''],
    ['The file is not UTF-8', [0x42, 0xba]],
  ])('reports: %s', ([message, content]) => {
    expect(() => parseCatalogue(Buffer.from(content))).toThrow(message);
  });
});

describe('importProducts', () => {
  const SEED_PRICES = [
    'timed-60 400',
    'urban-single 500',
    'day 1200',
    'metro-single 1200',
    'pass-30 8000',
  ];

  it('updates listed products and withdraws the others', async ({ server }) => {
    await seedProducts(server.database);

    await importProducts(server.database, Buffer.from(CSV));

    expect(await listPrices(server)).toEqual(['day 1250']);
  });

  it('changes nothing when a product is refused', async ({ server }) => {
    await seedProducts(server.database);
    const csv = `${CSV}pass-30,subscription,80,,31,A,a,a,a,a,a,a`;

    await expect(
      importProducts(server.database, Buffer.from(csv))
    ).rejects.toThrow(
      'period_days of product pass-30 cannot change from 30 to 31'
    );

    expect(await listPrices(server)).toEqual(SEED_PRICES);
  });
});
