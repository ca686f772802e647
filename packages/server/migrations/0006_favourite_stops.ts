import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table favourite_stops (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      stop_id text not null,
      name text not null,
      position bigint generated always as identity,
      unique (user_id, stop_id)
    );
  `.execute(database);
}
