// Skips a city import when the dev database already holds the same content.
import { sql } from 'kysely';
import type { Database } from '../../src/db/database.js';
import type { DatasetType } from '../../src/services/city/datasets.js';
import { hashContent } from './hashContent.js';

interface ImportOptions {
  /** The datasets that `runImport` publishes. */
  datasetTypes: DatasetType<unknown>[];
  /** A file, or a directory of files. */
  sourcePath: string;
  runImport: () => Promise<unknown>;
}

/** Imports when the source's content or a dataset's `formatVersion` has changed. */
export async function importOnce(
  database: Database,
  { datasetTypes, sourcePath, runImport }: ImportOptions
): Promise<void> {
  const name = datasetTypes.map(type => type.name).join();
  const formatVersions = datasetTypes.map(type => type.formatVersion).join();
  const fingerprint = `${formatVersions}:${await hashContent(sourcePath)}`;

  await sql`
    create table if not exists dev_imports (
      name text primary key,
      fingerprint text not null
    )
  `.execute(database);
  const { rows } = await sql`
    select from dev_imports where name = ${name} and fingerprint = ${fingerprint}
  `.execute(database);
  if (rows.length > 0) return;

  await runImport();
  await sql`
    insert into dev_imports values (${name}, ${fingerprint})
    on conflict (name) do update set fingerprint = excluded.fingerprint
  `.execute(database);
}
