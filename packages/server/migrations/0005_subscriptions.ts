import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table subscriptions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      product_id text not null references products,
      status text not null check (
        status in ('pending', 'active', 'past_due', 'cancelled', 'expired')
      ),
      period_days integer not null,
      start_date date not null,
      period_end date not null,
      auto_renew boolean not null,
      payment_method_id uuid references payment_methods on delete set null,
      price_minor integer not null,
      announced_price_minor integer,
      announced_price_date date,
      last_attempt_date date,
      created_at timestamptz not null
    );
    create index on subscriptions (user_id);
    create index on subscriptions (payment_method_id);
    create index on subscriptions (period_end)
      where status in ('active', 'past_due');
    create unique index subscriptions_one_live_per_product
      on subscriptions (user_id, product_id)
      where status in ('pending', 'active', 'past_due');

    create table subscription_orders (
      order_id uuid primary key references orders,
      subscription_id uuid not null references subscriptions on delete cascade,
      paid_until timestamptz
    );
    create index on subscription_orders (subscription_id);
    create unique index subscription_orders_one_open
      on subscription_orders (subscription_id) where paid_until is null;
  `.execute(database);
}
