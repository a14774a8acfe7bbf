create type reading_state as enum ('submitted', 'accepted', 'rejected');
create type reading_rejection_reason as enum ('photoUnreadable', 'valueMismatch', 'wrongMeter');

create table readings (
  id uuid primary key default gen_random_uuid(),
  contract_id bigint not null references contracts,
  user_id uuid references users on delete set null,
  window_start date not null,
  window_end date not null,
  meter_no text,
  value integer not null check (value >= 0),
  -- The previous reading and the plausibility of the usage, both as of the submission.
  previous_value integer,
  is_unusual boolean not null default false,
  -- Null for the result of a meter review, whose photo only its author and staff may see.
  photo_id uuid unique references files,
  state reading_state not null default 'submitted',
  rejection_reason reading_rejection_reason check (rejection_reason is null or state = 'rejected'),
  version integer not null default 1,
  submitted_at timestamptz not null,
  decided_at timestamptz,
  unique (contract_id, window_start)
);
create index on readings (user_id);
create index on readings (submitted_at, id);
create index on readings (state, submitted_at, id);
create index on readings (decided_at) where state = 'accepted';
