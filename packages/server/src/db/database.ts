import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { enablePreparedStatements } from './preparedQueries.js';
import type { Schema } from './schema.js';

/** The connection pool or an open transaction. */
export type Database = Kysely<Schema>;
export type Transaction = KyselyTransaction<Schema>;

interface DatabaseConfig {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
}

const CONNECTION_TIMEOUT_MS = 10_000;

function createTypeParsers(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, value => value);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

export function createPool(config: DatabaseConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // Without these listeners a dropped connection terminates the process.
  const logConnectionError = (error: Error) => {
    logger.warn({ err: error }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(
  config: DatabaseConfig,
  logger: Logger
): Database {
  return new Kysely<Schema>({
    dialect: new PostgresDialect({
      pool: enablePreparedStatements(createPool(config, logger)),
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}
