// Imported city data: one row per dataset, replaced atomically by an import.
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import zlib from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { OperatorError } from '../../errors/OperatorError.js';

const compressBuffer = promisify(zlib.gzip);
const decompressBuffer = promisify(zlib.gunzip);

export interface DatasetType<Content> {
  name: string;
  /** A change to `Content` needs a new number and a migration of the row. */
  formatVersion: number;
  /** Never set: it carries the type, which must be structured-cloneable. */
  contentType?: Content;
}

export interface Dataset<Content> {
  version: string;
  content: Content;
}

export async function publishDataset<Content>(
  database: Database,
  { name, formatVersion }: DatasetType<Content>,
  content: Content
): Promise<void> {
  await database
    .insertInto('cityDatasets')
    .values({
      name,
      formatVersion,
      version: randomUUID(),
      content: await compressBuffer(serialize(content), { level: 1 }),
      importedAt: sql`now()`,
    })
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet(builder => ({
        formatVersion: builder.ref('excluded.formatVersion'),
        version: builder.ref('excluded.version'),
        content: builder.ref('excluded.content'),
        importedAt: builder.ref('excluded.importedAt'),
      }))
    )
    .execute();
}

/** Returns undefined if nothing is imported or the version is `knownVersion`. */
export async function readDataset<Content>(
  database: Database,
  { name, formatVersion }: DatasetType<Content>,
  knownVersion?: string
): Promise<Dataset<Content> | undefined> {
  const row = await database
    .selectFrom('cityDatasets')
    .select(['version', 'formatVersion', 'content'])
    .where('name', '=', name)
    .where('version', 'is distinct from', knownVersion ?? null)
    .executeTakeFirst();
  if (!row) return undefined;

  if (row.formatVersion !== formatVersion) {
    throw new OperatorError(
      `Dataset ${name} has formatVersion ${row.formatVersion}, expected ${formatVersion}; run the migrations of this release`
    );
  }
  const content = deserialize(await decompressBuffer(row.content)) as Content;
  return { version: row.version, content };
}
