create type reading_state as enum ('submitted', 'accepted', 'rejected');

create table readings (
  id uuid primary key default gen_random_uuid(),
  contract_id bigint not null references contracts,
  user_id uuid references users on delete set null,
  window_start date not null,
  window_end date not null,
  meter_no text,
  value integer not null check (value >= 0),
  photo_id uuid references files,
  state reading_state not null default 'submitted',
  version integer not null default 1,
  submitted_at timestamptz not null,
  decided_at timestamptz,
  unique (contract_id, window_start)
);
create index on readings (user_id);
