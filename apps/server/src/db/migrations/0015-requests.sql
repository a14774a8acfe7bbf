create type request_kind as enum ('refund', 'instalment', 'meterReview');
create type request_state as enum ('received', 'inReview', 'done', 'rejected');

create table requests (
  id uuid primary key default gen_random_uuid(),
  contract_id bigint not null references contracts,
  user_id uuid references users on delete set null,
  kind request_kind not null,
  body text,
  -- Refund claims and instalment pledges.
  amount_krw integer check (amount_krw > 0),
  -- Refund claims.
  bank text,
  holder_name text,
  account_masked text,
  account_no_encrypted bytea,
  -- Instalment pledges.
  instalment_count smallint,
  payment_day smallint,
  -- Meter reviews.
  reading_value integer,
  previous_value integer,
  meter_no text,
  window_start date,
  window_end date,
  state request_state not null default 'received',
  reply text,
  -- Set by a staff decision and cleared when the author opens the request.
  has_unseen_update boolean not null default false,
  version integer not null default 1,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (num_nulls(bank, holder_name, account_masked, account_no_encrypted) in (0, 4)),
  check (num_nulls(instalment_count, payment_day) in (0, 2)),
  check (num_nulls(reading_value, previous_value, window_start, window_end) in (0, 4))
);
create index on requests (user_id, contract_id, created_at);
create index on requests (contract_id);
create index on requests (created_at, id);
create index on requests (state, created_at, id);
create index on requests (updated_at) where state in ('done', 'rejected');

create table request_attachments (
  request_id uuid not null references requests on delete cascade,
  position smallint not null check (position between 1 and 5),
  file_id uuid not null unique references files,
  primary key (request_id, position)
);
