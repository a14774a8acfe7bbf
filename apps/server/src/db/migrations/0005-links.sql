create table links (
  id uuid not null unique default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  customer_no text collate "C" not null,
  contract_id bigint not null references contracts,
  -- With its unique index, this limits a user to five links under any concurrency.
  position smallint not null check (position between 1 and 5),
  nickname text,
  linked_at timestamptz not null,
  primary key (user_id, customer_no),
  unique (user_id, position)
);
create index on links (contract_id);

create type link_report_state as enum ('received', 'removed', 'dismissed');

-- Refers to the user and the contract, so that unlinking and linking again does not evade a report.
create table link_reports (
  id uuid primary key default gen_random_uuid(),
  contract_id bigint not null references contracts,
  reported_user_id uuid not null references users on delete cascade,
  reporter_id uuid references users on delete set null,
  state link_report_state not null default 'received',
  version integer not null default 1,
  created_at timestamptz not null,
  decided_at timestamptz
);
create unique index on link_reports (reported_user_id, contract_id) where state <> 'dismissed';
create index on link_reports (reported_user_id);
create index on link_reports (reporter_id);
create index on link_reports (state, created_at, id);
create index on link_reports (created_at, id);
