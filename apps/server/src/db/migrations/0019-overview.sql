-- Partial sums of the ledger, so that the chart of a month does not read a million entries. Each
-- statement inserts rows of its own, because payments would queue behind one shared counter.
create table collection_totals (
  id bigint generated always as identity primary key,
  date date not null,
  kind ledger_kind not null,
  amount_krw bigint not null
);
create index on collection_totals (date);

create function add_collection_totals() returns trigger language plpgsql as $$
begin
  insert into collection_totals (date, kind, amount_krw)
  select (received_at at time zone 'Asia/Seoul')::date, kind, sum(amount_krw)
  from new_entries
  group by 1, 2;
  return null;
end $$;

create trigger add_collection_totals after insert on ledger_entries
  referencing new table as new_entries
  for each statement execute function add_collection_totals();
