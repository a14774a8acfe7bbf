create type reading_method as enum ('staff', 'customer', 'estimated');

create table bills (
  id text collate "C" primary key,
  contract_id bigint not null references contracts,
  period text collate "C" not null,
  usage_m3 numeric not null check (usage_m3 >= 0),
  amount_krw integer not null check (amount_krw >= 0),
  due_date date not null,
  issued_at timestamptz not null,
  -- The sum of the bill's ledger entries, updated in the same transaction as the ledger.
  paid_krw integer not null default 0 check (paid_krw >= 0),
  -- When money was last received for the bill.
  paid_at timestamptz,
  is_debit_scheduled boolean not null default false,
  -- Optional detail, as printed on the supplier's bill.
  usage_starts_on date,
  usage_ends_on date,
  meter_no text,
  previous_reading integer,
  current_reading integer,
  reading_method reading_method,
  correction_factor numeric,
  heat_value numeric,
  energy_mj numeric,
  base_fee_krw integer,
  usage_charge_krw integer,
  discount_krw integer,
  late_fee_krw integer,
  vat_krw integer,
  rounding_krw integer,
  -- [{ usageM3, correctionFactor, heatValue }], when the usage period has several segments.
  segments jsonb
);
-- A month's import is a few percent of the table, which would not refresh the statistics by default.
alter table bills set (autovacuum_analyze_scale_factor = 0.01);
create index on bills (contract_id, period);
create index bills_unsettled on bills (contract_id) where paid_krw <> amount_krw;
create index bills_owed on bills (due_date) where paid_krw < amount_krw;

-- The values that a bill had before each correction.
create table bill_revisions (
  id bigint generated always as identity primary key,
  bill_id text collate "C" not null references bills,
  period text not null,
  usage_m3 numeric not null,
  amount_krw integer not null,
  due_date date not null,
  replaced_at timestamptz not null
);
create index on bill_revisions (bill_id);

create type ledger_kind as enum ('app', 'bankCounter', 'autoDebit', 'reversal', 'refund');

create table ledger_entries (
  id bigint generated always as identity primary key,
  bill_id text collate "C" not null references bills,
  kind ledger_kind not null,
  amount_krw integer not null,
  -- The ID of the payment, bank receipt or refund. The unique index makes posting idempotent.
  reference text not null,
  received_at timestamptz not null,
  unique (bill_id, kind, reference),
  check (amount_krw <> 0 and (amount_krw < 0) = (kind in ('reversal', 'refund')))
);
create index ledger_refunds on ledger_entries (received_at, id) where kind = 'refund';

create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception 'Table % is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on ledger_entries
  for each statement execute function reject_modification();
