// Skips a city import when the dev database already holds the same content.
import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { Database } from '../../src/db/database.js';
import type { DatasetType } from '../../src/services/city/datasets.js';

interface ImportOptions {
  /** The datasets that `runImport` publishes. */
  datasetTypes: DatasetType<unknown>[];
  /** A file, or a directory of files. */
  sourcePath: string;
  runImport: () => Promise<unknown>;
}

async function hashSource(sourcePath: string): Promise<string> {
  const hash = createHash('sha256');
  if ((await stat(sourcePath)).isDirectory()) {
    for (const name of (await readdir(sourcePath)).sort()) {
      hash.update(name).update(await hashSource(path.join(sourcePath, name)));
    }
  } else {
    hash.update(await readFile(sourcePath));
  }
  return hash.digest('hex');
}

/** Imports when the source's content or a dataset's `formatVersion` has changed. */
export async function importOnce(
  database: Database,
  { datasetTypes, sourcePath, runImport }: ImportOptions
): Promise<void> {
  const name = datasetTypes.map(type => type.name).join();
  const formatVersions = datasetTypes.map(type => type.formatVersion).join();
  const fingerprint = `${formatVersions}:${await hashSource(sourcePath)}`;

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
