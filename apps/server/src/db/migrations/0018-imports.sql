create type import_kind as enum ('contracts', 'bills', 'receipts');
create type import_state as enum ('running', 'previewed', 'imported', 'refused', 'failed');

create table imports (
  id integer generated always as identity primary key,
  kind import_kind not null,
  -- Null for a JSON batch.
  file_name text,
  actor_name text not null,
  is_preview boolean not null,
  state import_state not null default 'running',
  progress_percent smallint not null default 0,
  -- Counts and errors. The type is json because jsonb refuses the NUL that a damaged cell may hold.
  summary json not null,
  started_at timestamptz not null
);
create index running_imports on imports (id) where state = 'running';
create index on imports (started_at);

-- A bounced debit moves no money, so it has no ledger entry. This makes importing it idempotent.
create table debit_bounces (
  bill_id text collate "C" not null references bills,
  reference text not null,
  bounced_on date not null,
  primary key (bill_id, reference)
);
