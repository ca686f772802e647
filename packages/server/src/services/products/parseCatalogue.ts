// Reads the catalogue from CSV, as spreadsheets in either language save it.
import { CsvError, parse } from 'csv-parse/sync';
import { OperatorError } from '../../errors/OperatorError.js';
import {
  PRODUCT_COLUMNS,
  productRecordSchema,
  type CatalogueProduct,
} from './productRecordSchema.js';

const DELIMITERS = [',', ';', '\t'];

interface Header {
  line: number;
  delimiter: string;
  columns: string[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError('The file is not UTF-8; save it as "CSV UTF-8"');
  }
}

function normalizeColumnName(name: string): string {
  return name
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** The header is the first line with `id` and `kind` columns; titles may precede it. */
function findHeader(lines: string[]): Header {
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(normalizeColumnName);
      if (columns.includes('id') && columns.includes('kind')) {
        return { line: index + 1, delimiter, columns };
      }
    }
  }
  throw new OperatorError(
    `No header row found; expected the columns ${PRODUCT_COLUMNS.join(', ')}, separated by commas, semicolons or tabs`
  );
}

function assertColumns({ line, columns }: Header): void {
  for (const name of PRODUCT_COLUMNS) {
    const count = columns.filter(column => column === name).length;
    if (count !== 1) {
      throw new OperatorError(
        `Line ${line}: expected one column ${name}, found ${count}`
      );
    }
  }
}

function parseProduct(columns: string[], fields: string[], line: number) {
  const values = fields.map(field =>
    field
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
  );
  // An unquoted delimiter in a text would shift the later values unnoticed.
  if (values.some((value, index) => value && index > 0 && !columns[index])) {
    throw new OperatorError(`Line ${line}: more values than column names`);
  }
  const record = Object.fromEntries(
    columns.map((column, index) => [column, values[index] ?? ''])
  );
  const result = productRecordSchema.safeParse(record);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const column = String(path[0]);
    return `Line ${line}: ${column} is "${record[column]}", ${message}`;
  });
  throw new OperatorError(messages.join('\n'));
}

function readRows(lines: string[], header: Header) {
  const rows: { fields: string[]; line: number }[] = [];
  try {
    parse(lines.slice(header.line).join('\n'), {
      delimiter: header.delimiter,
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record(fields, info) {
        rows.push({ fields, line: header.line + info.lines });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const line = header.line + Number(error.lines);
    throw new OperatorError(
      `Line ${line}: invalid CSV quoting (${error.code})`
    );
  }
  return rows;
}

export function parseCatalogue(bytes: Uint8Array): CatalogueProduct[] {
  const lines = decodeText(bytes).split(/\r*\n|\r/);
  const header = findHeader(lines);
  assertColumns(header);

  const products: CatalogueProduct[] = [];
  for (const { fields, line } of readRows(lines, header)) {
    const product = parseProduct(header.columns, fields, line);
    if (products.some(({ id }) => id === product.id)) {
      throw new OperatorError(`Line ${line}: id ${product.id} is repeated`);
    }
    products.push(product);
  }
  if (products.length === 0) {
    throw new OperatorError('The file has no product rows');
  }
  return products;
}
