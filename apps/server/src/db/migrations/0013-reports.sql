create type report_kind as enum ('gasSmell', 'digging');
create type report_state as enum ('received', 'acknowledged', 'closed');

create table reports (
  id uuid primary key default gen_random_uuid(),
  kind report_kind not null,
  location text not null,
  detail text,
  -- The reporter's phone for a gas smell, and the contractor's for digging.
  contact_phone text not null,
  starts_on date,
  state report_state not null default 'received',
  version integer not null default 1,
  created_at timestamptz not null,
  page_count integer not null default 0,
  -- Set only while a gas smell is unacknowledged.
  next_page_at timestamptz,
  acknowledged_at timestamptz,
  acknowledged_by text,
  closed_at timestamptz,
  closed_by text,
  resolution text
);
create index on reports (created_at, id);
create index on reports (state, created_at, id);
create index on reports (kind, created_at, id);
create index on reports (next_page_at) where next_page_at is not null;

create table on_call_contacts (
  -- The order of paging, from 1.
  position smallint primary key,
  name text not null,
  phone text not null,
  language language_code not null
);
