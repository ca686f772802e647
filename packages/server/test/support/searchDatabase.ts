import { sql } from 'kysely';
import type { Database } from '../../src/db/database.js';

interface Column {
  tableSchema: string;
  tableName: string;
  columnName: string;
}

/** Returns `table.column` for every column, the job queue's too, that holds `text`. */
export async function findColumnsContaining(
  database: Database,
  text: string
): Promise<string[]> {
  const { rows: columns } = await sql<Column>`
    select table_schema, table_name, column_name from information_schema.columns
    where table_schema not in ('pg_catalog', 'information_schema')
  `.execute(database);
  const searches = columns.map(
    ({ tableSchema, tableName, columnName }) => sql`
      select ${sql.lit(`${tableName}.${columnName}`)} as name
      from ${sql.id(tableSchema, tableName)}
      where strpos(lower(${sql.id(columnName)}::text), lower(${text})) > 0`
  );
  const { rows } = await sql<{ name: string }>`
    ${sql.join(searches, sql` union `)} order by name
  `.execute(database.withoutPlugins());
  return rows.map(row => row.name);
}
