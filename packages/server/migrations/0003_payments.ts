import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table payment_customers (
      user_id uuid primary key references users on delete cascade,
      provider_ref text not null unique
    );

    create table payment_methods (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade
        references payment_customers on delete cascade,
      provider_ref text not null,
      brand text not null,
      last4 text not null,
      exp_month integer not null check (exp_month between 1 and 12),
      exp_year integer not null,
      is_default boolean not null,
      created_at timestamptz not null,
      unique (user_id, provider_ref)
    );
    create unique index on payment_methods (user_id) where is_default;

    create table card_setups (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade
        references payment_customers on delete cascade,
      provider_ref text not null unique,
      status text not null check (status in ('pending', 'succeeded', 'failed')),
      gateway_form_url text not null,
      language text not null,
      theme text not null,
      payment_method_id uuid references payment_methods on delete cascade,
      failure_reason text,
      created_at timestamptz not null
    );
    create index on card_setups (user_id);
    create index on card_setups (payment_method_id);

    create table gateway_deletions (
      id uuid primary key default gen_random_uuid(),
      kind text not null check (kind in ('card', 'customer')),
      provider_ref text not null,
      created_at timestamptz not null
    );

    create sequence receipt_numbers as integer;

    create table orders (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users,
      type text not null
        check (type in ('ticket', 'subscription', 'parking', 'bike')),
      status text not null
        check (status in ('created', 'paid', 'failed', 'refunded')),
      amount_minor integer not null check (amount_minor > 0),
      charged_minor integer not null default 0,
      refunded_minor integer not null default 0,
      currency text not null,
      vat_percent integer not null,
      lines jsonb not null,
      details jsonb,
      idempotency_key text,
      request_hash text,
      provider_ref text unique,
      payment_method_id uuid references payment_methods on delete set null,
      card jsonb,
      page_options jsonb,
      challenge_url text,
      failure_reason text,
      receipt_number integer,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      paid_at timestamptz,
      next_check_at timestamptz,
      constraint orders_refund_within_charge
        check (refunded_minor between 0 and charged_minor),
      constraint orders_idempotency_key_unique unique (user_id, idempotency_key)
    );
    create index on orders (user_id, created_at, id);
    create unique index on orders (receipt_number)
      where receipt_number is not null;
    create index on orders (payment_method_id)
      where payment_method_id is not null;
    create index on orders (next_check_at) where next_check_at is not null;

    create table refunds (
      id uuid primary key default gen_random_uuid(),
      order_id uuid not null references orders,
      amount_minor integer not null check (amount_minor > 0),
      reason text not null,
      status text not null check (status in ('pending', 'succeeded')),
      provider_ref text unique,
      payment_ref text,
      created_at timestamptz not null,
      confirmed_at timestamptz,
      constraint refunds_references_while_pending check (
        num_nonnulls(provider_ref, payment_ref)
          = case status when 'pending' then 2 else 0 end
      )
    );
    create index on refunds (order_id);
    create index on refunds (created_at) where status = 'pending';
  `.execute(database);
}
