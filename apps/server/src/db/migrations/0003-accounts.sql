create type account_source as enum ('app', 'website');

create table users (
  id uuid primary key default gen_random_uuid(),
  source account_source not null,
  login_id text not null,
  password_hash text,
  name text not null,
  phone text,
  language language_code not null default 'ko',
  default_customer_no text,
  created_at timestamptz not null,
  unique (login_id, source),
  check ((source = 'app') = (password_hash is not null))
);
create index on users (phone);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);
