create type payment_method as enum ('card', 'transfer');
create type card_issuer as enum ('shinhan', 'kookmin', 'samsung', 'lotte', 'gwangju', 'hyundai');
create type payment_status as enum ('pending', 'approved', 'failed', 'cancelled');

create table payments (
  id uuid primary key,
  user_id uuid references users on delete set null,
  contract_id bigint not null references contracts,
  method payment_method not null,
  issuer card_issuer,
  amount_krw integer not null check (amount_krw > 0),
  status payment_status not null default 'pending',
  url text not null,
  gateway_tx_id text,
  receipt_no text unique,
  created_at timestamptz not null,
  approved_at timestamptz,
  check ((method = 'card') = (issuer is not null))
);
create index on payments (contract_id, created_at);
create index on payments (user_id, created_at);

create table payment_bills (
  payment_id uuid not null references payments,
  bill_id text collate "C" not null references bills,
  amount_krw integer not null,
  is_pending boolean not null default true,
  primary key (payment_id, bill_id)
);
create unique index one_pending_payment_per_bill on payment_bills (bill_id) where is_pending;
