import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table bike_rides (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      idempotency_key text not null,
      bike_id text not null,
      status text not null
        check (status in ('unlocking', 'riding', 'ended', 'failed')),
      failure_reason text check (
        failure_reason in ('timeout', 'refused', 'wrong_station', 'cancelled')
      ),
      late_unlock_state text check (late_unlock_state in ('unlocked', 'docked')),
      booking_id text,
      leg_id text unique,
      start_station_id text not null,
      start_station_name text not null,
      end_station_id text,
      end_station_name text,
      unlock_fee_minor integer not null check (unlock_fee_minor >= 0),
      rate_per_minute_minor integer not null check (rate_per_minute_minor > 0),
      requested_at timestamptz not null,
      started_at timestamptz,
      ended_at timestamptz check (ended_at >= started_at),
      cost_minor integer,
      payment_status text check (payment_status in ('pending', 'paid', 'unpaid')),
      order_id uuid unique references orders,
      unique (user_id, idempotency_key),
      check ((status = 'ended') = (cost_minor is not null)),
      check ((status = 'ended') = (payment_status is not null)),
      check ((status = 'failed') = (failure_reason is not null))
    );
    create index on bike_rides (user_id, requested_at, id);
    create index on bike_rides (user_id) where payment_status = 'unpaid';
    create unique index bike_rides_open_user_unique on bike_rides (user_id)
      where status in ('unlocking', 'riding');
    create unique index bike_rides_open_bike_unique on bike_rides (bike_id)
      where status in ('unlocking', 'riding');
  `.execute(database);
}
