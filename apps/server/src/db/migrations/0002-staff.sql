create type staff_role as enum ('billing', 'dispatch', 'safety', 'admin');

create table staff (
  id uuid primary key default gen_random_uuid(),
  login_id text not null unique,
  name text not null,
  role staff_role not null,
  -- Null until the member completes the setup.
  password_hash text,
  totp_secret_encrypted bytea,
  -- The time step of the last accepted code. A code of this or an earlier step is a replay.
  totp_last_step integer not null default 0,
  setup_token_hash bytea unique,
  setup_expires_at timestamptz,
  version integer not null default 1,
  created_at timestamptz not null,
  disabled_at timestamptz,
  check ((setup_token_hash is null) = (setup_expires_at is null)),
  check (password_hash is null or setup_token_hash is null)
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
  customer_nos text[] not null,
  -- The error code of a refused request. Null for one that succeeded.
  refusal_code text
);
create index on audit_log (occurred_at, id);
create index on audit_log (actor_id, occurred_at, id);
create index on audit_log using gin (customer_nos);

-- Uses the database's own clock, so that no server can shorten the retention period.
create function protect_audit_log() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' and old.occurred_at < now() - interval '2 years' then
    return old;
  end if;
  raise exception 'Table audit_log is append-only';
end $$;

create trigger append_only before update or delete on audit_log
  for each row execute function protect_audit_log();
create trigger no_truncate before truncate on audit_log
  for each statement execute function protect_audit_log();
