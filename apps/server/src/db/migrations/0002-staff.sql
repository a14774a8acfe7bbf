create type staff_role as enum ('billing', 'dispatch', 'safety', 'admin');

create table staff (
  id uuid primary key default gen_random_uuid(),
  login_id text not null unique,
  name text not null,
  role staff_role not null,
  password_hash text not null,
  totp_secret_encrypted bytea,
  created_at timestamptz not null,
  disabled_at timestamptz
);

create table staff_sessions (
  token_hash bytea primary key,
  staff_id uuid not null references staff,
  expires_at timestamptz not null
);
create index on staff_sessions (staff_id);

create table api_keys (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  role staff_role not null,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);

create table audit_log (
  id bigint generated always as identity primary key,
  occurred_at timestamptz not null,
  actor_id uuid not null,
  actor_name text not null,
  ip text not null,
  action text not null,
  target text,
  customer_nos text[] not null
);
create index on audit_log (occurred_at);
create index on audit_log (actor_id, id);
create index on audit_log using gin (customer_nos);
