import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      email text not null constraint users_email_unique unique,
      email_confirmed_at timestamptz,
      pending_email text,
      phone text,
      password_hash text,
      theme text not null check (theme in ('system', 'light', 'dark')),
      language text not null check (language in ('ro', 'en')),
      created_at timestamptz not null,
      deletion_requested_at timestamptz
    );
    create index on users (deletion_requested_at)
      where deletion_requested_at is not null;

    create table auth_sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      sign_in_method text not null check (sign_in_method in ('password', 'link')),
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on auth_sessions (user_id);
    create index on auth_sessions (expires_at);

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null references auth_sessions on delete cascade,
      used_at timestamptz
    );
    create index on refresh_tokens (session_id);
    create index on refresh_tokens (used_at);

    create table email_links (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      purpose text not null
        check (purpose in ('sign_in', 'confirm_email', 'delete_data')),
      email text not null,
      token_hash text unique,
      expires_at timestamptz not null
    );
    create index on email_links (user_id);

    create table throttles (
      key_hash text primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table outgoing_mails (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      recipient text not null,
      content jsonb not null
    );
    create index on outgoing_mails (user_id);

    create table vehicles (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      plate text not null check (plate ~ '^[A-Z0-9]{4,10}$'),
      label text,
      created_at timestamptz not null,
      constraint vehicles_plate_unique unique (user_id, plate)
    );
  `.execute(database);
}
