// Queries on the purchase path, where compiling and planning cost more than
// executing: Kysely compiles each once, and PostgreSQL prepares it once per connection.
import { randomUUID } from 'node:crypto';
import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import pg from 'pg';
import type { Schema } from './schema.js';

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

type BindValue<Values> = <Name extends keyof Values>(
  name: Name
) => RawBuilder<Exclude<Values[Name], undefined>>;

/** Raised after a migration changes a prepared result's columns; the connection is then closed. */
const STALE_STATEMENT_SQL_STATE = '0A000';

const statementNamesBySql = new Map<string, string>();

/** Two calls, so that `Values` is declared and the row type is inferred. */
export function prepareQuery<Values>() {
  return <Row>(
    buildQuery: (
      database: Kysely<Schema>,
      bindValue: BindValue<Values>
    ) => Compilable<Row>
  ) => {
    let query: CompiledQuery<Row> | undefined;
    return async (database: Kysely<Schema>, values: Values): Promise<Row[]> => {
      if (!query) {
        query = buildQuery(
          database,
          name => sql`${new Placeholder(name)}`
        ).compile();
        statementNamesBySql.set(query.sql, randomUUID());
      }
      const parameters = query.parameters.map(parameter =>
        parameter instanceof Placeholder
          ? values[parameter.name as keyof Values]
          : parameter
      );
      return (await database.executeQuery<Row>({ ...query, parameters })).rows;
    };
  };
}

export function getFirstRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The query returned no row; expected one');
  return row;
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  let hasStaleStatement = false;
  async function runQuery(text: string, values: unknown[]) {
    try {
      return await client.query({
        name: statementNamesBySql.get(text),
        text,
        values,
      });
    } catch (error) {
      hasStaleStatement ||=
        error instanceof pg.DatabaseError &&
        error.code === STALE_STATEMENT_SQL_STATE;
      throw error;
    }
  }
  return {
    // The other overload takes a cursor, and the dialect is given none.
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: () => client.release(hasStaleStatement),
  };
}

/** Sends the queries of `prepareQuery` as named statements, which Kysely cannot. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => wrapClient(await pool.connect()),
    end: () => pool.end(),
  };
}
