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
