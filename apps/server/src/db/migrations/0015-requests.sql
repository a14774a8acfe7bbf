create type request_kind as enum ('refund', 'instalment', 'meterReview');
create type request_state as enum ('received', 'inReview', 'done', 'rejected');

create table requests (
  id uuid primary key default gen_random_uuid(),
  contract_id bigint not null references contracts,
  user_id uuid references users on delete set null,
  kind request_kind not null,
  body text not null,
  state request_state not null default 'received',
  -- Set by a staff decision and cleared when the author opens the request.
  has_unseen_update boolean not null default false,
  version integer not null default 1,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on requests (user_id, contract_id, created_at);
create index on requests (contract_id);
