import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table parking_sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      vehicle_id uuid references vehicles on delete set null,
      plate text not null,
      zone_code text not null,
      zone_name text not null,
      rate_per15_min_minor integer not null,
      max_minutes integer not null,
      billing_mode text not null check (billing_mode in ('prepaid', 'per_minute')),
      active_hours text not null,
      status text not null check (status in ('pending', 'active', 'ended', 'cancelled')),
      start_at timestamptz not null,
      end_at timestamptz not null,
      constraint parking_sessions_within_maximum
        check (end_at - start_at <= max_minutes * interval '1 minute')
    );
    create unique index parking_sessions_plate_unique on parking_sessions (plate)
      where status in ('pending', 'active');
    create index on parking_sessions (user_id) where status in ('pending', 'active');
    create index on parking_sessions (user_id, start_at, id);
    create index on parking_sessions (vehicle_id);

    create table parking_orders (
      order_id uuid primary key references orders,
      session_id uuid not null references parking_sessions on delete cascade,
      sequence_number bigint generated always as identity,
      duration_minutes integer not null check (duration_minutes > 0)
    );
    create index on parking_orders (session_id);
  `.execute(database);
}
