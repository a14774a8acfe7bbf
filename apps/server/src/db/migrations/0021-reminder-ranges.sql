-- The ranges of contract IDs whose reminders have yet to be enqueued. A worker deletes a row in the
-- transaction that inserts its messages.
create table reminder_ranges (
  type text not null,
  first_contract_id bigint not null,
  last_contract_id bigint not null,
  created_at timestamptz not null,
  primary key (type, first_contract_id)
);
