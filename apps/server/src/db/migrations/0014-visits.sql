create type visit_type as enum ('moveIn', 'moveOut', 'safetyCheck', 'supplyStop', 'supplyRestart');
create type visit_slot as enum ('am', 'pm');
create type visit_state as enum ('requested', 'confirmed', 'changed', 'done', 'cancelled');

create table visits (
  id uuid primary key default gen_random_uuid(),
  -- Null for a move-in until its contract is opened.
  contract_id bigint references contracts,
  user_id uuid references users on delete set null,
  region region not null,
  type visit_type not null,
  date date not null,
  slot visit_slot not null,
  address text not null,
  note text,
  state visit_state not null default 'requested',
  version integer not null default 1,
  created_at timestamptz not null
);
create index on visits (contract_id, date);
create index on visits (user_id);
