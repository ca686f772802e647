// Creates and drops databases on the PostgreSQL server that dev and tests use.
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { OperatorError } from '../../src/errors/OperatorError.js';
import { createLogger } from '../../src/integrations/logger.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/drumo';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function runServerQuery(text: string, values: string[] = []) {
  const serverUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    'postgres'
  );
  const client = new pg.Client(serverUrl);
  await client.connect().catch((error: unknown) => {
    const reason =
      error instanceof pg.DatabaseError ? error.message : 'no answer';
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${new URL(serverUrl).host} (${reason}): start it, or set DATABASE_URL=postgres://user:password@host:5432/drumo`
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const { rowCount } = await runServerQuery(
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)]
  );
  if (rowCount === 0) {
    await runServerQuery(`create database ${quoteDatabaseName(databaseUrl)}`);
  }
  await migrateDatabase(databaseUrl, createLogger('error'));
}

export function generateTemporaryDatabaseUrl(): string {
  const name = `drumo_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
}

/** Returns the URL of a new migrated database. Copying a template is faster. */
export async function createTemporaryDatabase(
  templateUrl?: string
): Promise<string> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  if (templateUrl) {
    await runServerQuery(
      `create database ${quoteDatabaseName(databaseUrl)} template ${quoteDatabaseName(templateUrl)}`
    );
  } else {
    await prepareDatabase(databaseUrl);
  }
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runServerQuery(
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`
  );
}
