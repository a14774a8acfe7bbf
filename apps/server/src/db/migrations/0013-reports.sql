create type report_kind as enum ('gasSmell', 'digging');
create type report_state as enum ('received', 'acknowledged', 'closed');

create table reports (
  id uuid primary key default gen_random_uuid(),
  kind report_kind not null,
  location text not null,
  detail text,
  contact_phone text not null,
  starts_on date,
  state report_state not null default 'received',
  version integer not null default 1,
  created_at timestamptz not null
);
