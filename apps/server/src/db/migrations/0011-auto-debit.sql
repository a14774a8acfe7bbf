create type auto_debit_state as enum ('applied', 'active', 'rejected', 'cancelled');
create type debit_rejection_reason as enum (
  'noSuchAccount', 'holderMismatch', 'birthDateMismatch', 'accountClosed', 'other'
);

create table auto_debits (
  id uuid primary key default gen_random_uuid(),
  contract_id bigint not null references contracts,
  user_id uuid references users on delete set null,
  bank text not null,
  holder_name text not null,
  account_masked text not null,
  account_no_encrypted bytea not null,
  birth_date_encrypted bytea not null,
  -- With requested_at, the evidence of consent. It outlives the applicant's account.
  terms_id uuid not null references terms,
  applicant_name text not null,
  applicant_ip text not null,
  state auto_debit_state not null default 'applied',
  rejection_reason debit_rejection_reason,
  version integer not null default 1,
  requested_at timestamptz not null,
  updated_at timestamptz not null,
  check ((state = 'rejected') = (rejection_reason is not null))
);
create unique index one_live_mandate_per_contract on auto_debits (contract_id)
  where state in ('applied', 'active');
create index on auto_debits (contract_id, requested_at);
create index on auto_debits (user_id);
create index on auto_debits (state, requested_at, id);
create index on auto_debits (requested_at, id);
create index on auto_debits (updated_at);
create index ended_mandates on auto_debits (updated_at) where state in ('rejected', 'cancelled');
