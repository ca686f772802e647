import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table products (
      id text primary key,
      kind text not null
        check (kind in ('single', 'timed', 'day', 'subscription')),
      name jsonb not null,
      description jsonb not null,
      validity_area jsonb not null,
      fare_zones text[] not null,
      validity_minutes integer check (validity_minutes > 0),
      period_days integer check (period_days > 0),
      price_minor integer not null check (price_minor > 0),
      currency text not null,
      active boolean not null,
      sort_index integer not null,
      check ((kind = 'subscription') = (period_days is not null)),
      check ((kind = 'subscription') = (validity_minutes is null))
    );

    create table tickets (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      order_id uuid not null references orders,
      product_id text not null references products,
      status text not null check (status in ('pending', 'active', 'refunded')),
      price_minor integer not null,
      validity_minutes integer not null,
      purchased_at timestamptz not null,
      valid_from timestamptz,
      valid_until timestamptz,
      check ((status = 'pending') = (valid_until is null))
    );
    create index on tickets (user_id, purchased_at, id);
    create index on tickets (user_id, coalesce(valid_until, 'infinity'));
    create index on tickets (order_id);
  `.execute(database);
}
