create table contracts (
  id bigint generated always as identity primary key,
  customer_no text collate "C" not null check (customer_no ~ '^[0-9]{10}$'),
  payer_name text not null,
  address text not null,
  region region not null,
  starts_on date not null,
  ends_on date check (ends_on >= starts_on),
  meter_no text,
  -- The meter's value when it was installed or handed over, and the date of that event.
  meter_start_reading integer not null default 0,
  meter_starts_on date,
  reading_start_day smallint check (reading_start_day between 1 and 31),
  reading_end_day smallint check (reading_end_day between 1 and 31),
  inspection_due_on date,
  unique (customer_no, starts_on),
  check ((reading_start_day is null) = (reading_end_day is null)),
  check (reading_end_day >= reading_start_day or reading_end_day <= 27),
  -- The date range excludes its last day, which a handover shares with the next contract. The number
  -- is compared as a range because GiST has no text equality without an extension. Deferrable, so
  -- that one statement can end a contract and open its successor in either order.
  constraint contracts_do_not_overlap exclude using gist (
    int8range(customer_no::bigint, customer_no::bigint, '[]') with &&,
    daterange(starts_on, ends_on, case when ends_on = starts_on then '[]' else '[)' end) with &&
  ) deferrable
);
create index on contracts (region);
create index on contracts (ends_on) where ends_on is not null;
create index on contracts (inspection_due_on);
