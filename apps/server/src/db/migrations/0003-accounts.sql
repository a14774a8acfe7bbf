create type account_source as enum ('app', 'website');

create table users (
  id uuid primary key default gen_random_uuid(),
  source account_source not null,
  login_id text not null,
  password_hash text,
  name text not null,
  phone text,
  -- Null while the phone number is the one that the website reported.
  phone_verified_at timestamptz,
  -- When the user declared being 14 or older. Null for a website account.
  age_confirmed_at timestamptz,
  language language_code not null default 'ko',
  default_customer_no text,
  created_at timestamptz not null,
  unique (login_id, source),
  check ((source = 'app') = (password_hash is not null))
);
create index on users (lower(login_id));
create index on users (phone);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create type verification_purpose as enum ('signUp', 'recovery', 'phoneChange');

-- A row holds a code until it is confirmed, and the hash of a single-use phone token afterwards.
create table phone_verifications (
  id uuid primary key default gen_random_uuid(),
  phone text not null,
  purpose verification_purpose not null,
  -- Encrypted rather than hashed, because the worker has to put it in the text message.
  code_encrypted bytea,
  attempt_count integer not null default 0,
  token_hash bytea unique,
  expires_at timestamptz not null,
  check ((code_encrypted is null) <> (token_hash is null))
);
create index on phone_verifications (phone);
create index on phone_verifications (expires_at);
