create table centres (
  region region primary key,
  name text not null,
  phone text not null,
  hours text not null,
  am_capacity smallint not null check (am_capacity >= 0),
  pm_capacity smallint not null check (pm_capacity >= 0),
  -- 0 for Sunday through 6 for Saturday.
  closed_weekdays smallint[] not null default '{}',
  version integer not null default 1
);

-- Replaces a centre's usual capacity on one date. Two zeros close the day.
create table capacity_overrides (
  region region not null references centres,
  date date not null,
  am_capacity smallint not null check (am_capacity >= 0),
  pm_capacity smallint not null check (pm_capacity >= 0),
  primary key (region, date)
);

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
  technician_name text,
  technician_staff_no text,
  handover_reading integer check (handover_reading >= 0),
  cancel_reason text,
  version integer not null default 1,
  created_at timestamptz not null,
  check (contract_id is not null or type = 'moveIn'),
  check ((technician_name is null) = (technician_staff_no is null))
);
create index on visits (contract_id, date);
create index on visits (user_id);
create index on visits (region, date, slot, id);
create index on visits (date, slot, id);
create index visits_open on visits (date, slot, id) where state in ('requested', 'confirmed', 'changed');
create index visits_unconfirmed on visits (date, slot, id) where state in ('requested', 'changed');
create index visits_of_deleted_accounts on visits (id)
  where user_id is null and (contract_id is null or note is not null);
create unique index one_open_move_out_per_contract on visits (contract_id)
  where type = 'moveOut' and state in ('requested', 'confirmed', 'changed');

create table moves (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  move_out_id uuid not null unique references visits on delete cascade,
  -- Null when the new home is outside the supplier's area.
  move_in_id uuid unique references visits on delete cascade,
  created_at timestamptz not null
);
create index on moves (user_id, created_at);
