import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table city_datasets (
      name text primary key,
      version uuid not null,
      format_version integer not null,
      content bytea not null,
      imported_at timestamptz not null
    );
    -- The content is already compressed.
    alter table city_datasets alter column content set storage external;
  `.execute(database);
}
