import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { ANONYMISATION_RULES } from '../../src/services/deletion/erasure.js';
import { it } from '../support/fixtures.js';

/** Lists the tables that refer to users, by foreign key or column name, without a cascade. */
async function listTablesWithoutCascade(database) {
  const { rows } = await sql`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass and confdeltype <> 'c'
    union (
      select table_name::text from information_schema.columns
      where table_schema = 'public' and column_name like '%user_id'
      except
      select conrelid::regclass::text from pg_constraint
      where confrelid = 'users'::regclass
    )`.execute(database);
  return rows.map(row => row.name).sort();
}

describe('erasure rules', () => {
  it('cover every table that refers to users', async ({ server }) => {
    expect(await listTablesWithoutCascade(server.database)).toEqual(
      Object.keys(ANONYMISATION_RULES).sort()
    );
  });

  it.for(['author uuid references users', 'user_id uuid'])(
    'are reported missing for a new table with the column "%s"',
    async (column, { server }) => {
      await sql`create table reviews (${sql.raw(column)})`.execute(
        server.database
      );

      expect(await listTablesWithoutCascade(server.database)).toContain(
        'reviews'
      );
    }
  );
});
