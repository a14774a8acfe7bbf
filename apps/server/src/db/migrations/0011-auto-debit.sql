create type auto_debit_state as enum ('applied', 'active', 'rejected', 'cancelled');

create table auto_debits (
  id uuid primary key default gen_random_uuid(),
  contract_id bigint not null references contracts,
  user_id uuid references users on delete set null,
  bank text not null,
  holder_name text not null,
  account_masked text not null,
  account_no_encrypted bytea not null,
  birth_date_encrypted bytea not null,
  state auto_debit_state not null default 'applied',
  version integer not null default 1,
  requested_at timestamptz not null,
  updated_at timestamptz not null
);
create unique index one_live_mandate_per_contract on auto_debits (contract_id)
  where state in ('applied', 'active');
create index on auto_debits (user_id);
