create table centres (
  region region primary key,
  name text not null,
  name_en text,
  phone text not null,
  hours text not null,
  hours_en text,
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
create index on visits (date, slot, id, state);
create index on visits (state, date, slot, id);
create index on visits (region, state, date, slot, id);
create index visits_open on visits (date, slot, id) where state in ('requested', 'confirmed', 'changed');
create index visits_unconfirmed on visits (date, slot, id) where state in ('requested', 'changed');
create index visits_unconfirmed_by_region on visits (region, date, slot, id) where state in ('requested', 'changed');
create index visits_unconfirmed_by_age on visits (created_at) where state in ('requested', 'changed');
create index visits_assigned on visits (region, date) include (technician_name, technician_staff_no)
  where technician_name is not null;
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

-- Partial counts of the bookings in each slot, so that a calendar does not read a month of visits. A
-- writer merges its change with the rows that nobody else holds, so it never waits and cannot deadlock.
create table slot_bookings (
  id bigint generated always as identity primary key,
  region region not null,
  date date not null,
  slot visit_slot not null,
  visit_count integer not null
);
create index on slot_bookings (region, date, slot);

-- The trigger's argument is 1 to count the changed visits, or -1 to discount them.
create function count_slot_bookings() returns trigger language plpgsql as $$
begin
  with changes as (
    select region, date, slot, tg_argv[0]::integer as visit_count
    from changed_visits where state <> 'cancelled'
  ), merged as (
    delete from slot_bookings
    where id = any(array(
      select id from slot_bookings
      where (region, date, slot) in (select region, date, slot from changes)
      for update skip locked
    ))
    returning region, date, slot, visit_count
  )
  insert into slot_bookings (region, date, slot, visit_count)
  select region, date, slot, sum(visit_count)
  from (table changes union all table merged) as parts
  group by region, date, slot
  having sum(visit_count) <> 0;
  return null;
end $$;

create trigger count_inserted after insert on visits referencing new table as changed_visits
  for each statement execute function count_slot_bookings('1');
create trigger count_updated after update on visits referencing new table as changed_visits
  for each statement execute function count_slot_bookings('1');
create trigger discount_updated after update on visits referencing old table as changed_visits
  for each statement execute function count_slot_bookings('-1');
create trigger discount_deleted after delete on visits referencing old table as changed_visits
  for each statement execute function count_slot_bookings('-1');
