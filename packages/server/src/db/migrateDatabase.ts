import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { Migrator, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { createDatabase } from './database.js';
import { createWorkerLogger } from './workerLogger.js';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url)
);
const MIGRATION_FILE_PATTERN = /^\d{4}_\w+\.[jt]s$/;

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await fs.readdir(MIGRATION_DIRECTORY)) {
    if (!MIGRATION_FILE_PATTERN.test(fileName)) continue;
    const { href } = pathToFileURL(path.join(MIGRATION_DIRECTORY, fileName));
    migrations[path.parse(fileName).name] = (await import(href)) as Migration;
  }
  return migrations;
}

/** Migrates the job queue's schema and ours; returns the applied migration names. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger
): Promise<string[]> {
  await runMigrations({
    connectionString: databaseUrl,
    logger: createWorkerLogger(logger),
  });
  const database = createDatabase(
    { DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: 1 },
    logger
  );
  const migrator = new Migrator({ db: database, provider: { getMigrations } });
  const { error, results = [] } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) throw new Error('Database migration failed', { cause: error });
  return results.map(result => result.migrationName);
}
