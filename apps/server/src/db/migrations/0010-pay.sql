create type payment_method as enum ('card', 'transfer');
create type card_issuer as enum ('shinhan', 'kookmin', 'samsung', 'lotte', 'gwangju', 'hyundai');
create type payment_status as enum ('pending', 'approved', 'failed', 'cancelled');
create type payment_failure_reason as enum ('refused', 'expired', 'amountMismatch');

create table payments (
  id uuid primary key,
  user_id uuid references users on delete set null,
  contract_id bigint not null references contracts,
  method payment_method not null,
  issuer card_issuer,
  amount_krw integer not null check (amount_krw > 0),
  status payment_status not null default 'pending',
  failure_reason payment_failure_reason,
  url text not null,
  gateway_tx_id text,
  receipt_no text unique,
  -- True while the payment is pending, and after its approval until the payer sees the receipt.
  has_unseen_result boolean not null default false,
  created_at timestamptz not null,
  approved_at timestamptz,
  -- When the worker next asks the gateway. Null once the result is final.
  next_check_at timestamptz,
  check ((method = 'card') = (issuer is not null))
);
create index on payments (contract_id, created_at, id);
create index on payments (user_id, created_at);
create index on payments (approved_at) where approved_at is not null;
create index on payments (next_check_at) where next_check_at is not null;
create index payments_pending on payments (created_at) where status = 'pending';
create index payments_unseen on payments (user_id, created_at) where has_unseen_result;

create sequence receipt_numbers;

create table payment_bills (
  payment_id uuid not null references payments,
  bill_id text collate "C" not null references bills,
  amount_krw integer not null,
  is_pending boolean not null default true,
  primary key (payment_id, bill_id)
);
create unique index one_pending_payment_per_bill on payment_bills (bill_id) where is_pending;

-- Confirm calls whose outcome is not known yet. A row is committed before its call is made. The
-- transaction ID is part of the key, so a forged one cannot replace the real one.
create table payment_confirmations (
  payment_id uuid not null references payments,
  gateway_tx_id text not null,
  started_at timestamptz not null,
  primary key (payment_id, gateway_tx_id)
);

-- `credited`: the gateway refused the refund, so the amount was posted to the ledger.
create type refund_state as enum ('pending', 'refunded', 'credited');

create table payment_refunds (
  -- Also the idempotency key of the gateway call.
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null unique references payments,
  gateway_tx_id text not null,
  amount_krw integer not null check (amount_krw > 0),
  state refund_state not null default 'pending',
  next_attempt_at timestamptz not null,
  refunded_at timestamptz
);
create index on payment_refunds (next_attempt_at) where state = 'pending';
create index on payment_refunds (refunded_at);

create type payment_incident_kind as enum (
  'gatewayUnreachable', 'refundDelayed', 'refundRefused',
  'amountMismatch', 'refundMismatch', 'unknownCharge', 'missingCharge', 'reconciliationFailed'
);
create type payment_incident_state as enum ('open', 'resolved');

create table payment_incidents (
  id uuid primary key default gen_random_uuid(),
  kind payment_incident_kind not null,
  -- The order's ID at the gateway. It equals `payment_id`, except that an unknown charge has none.
  order_id text,
  payment_id uuid references payments,
  expected_krw integer,
  gateway_krw integer,
  -- A failed reconciliation concerns a whole date instead of an order.
  unreconciled_date date,
  state payment_incident_state not null default 'open',
  version integer not null default 1,
  note text,
  created_at timestamptz not null,
  resolved_at timestamptz,
  check ((order_id is null) <> (unreconciled_date is null))
);
create unique index on payment_incidents (order_id, kind) where state = 'open';
create index on payment_incidents (state, created_at, id);
create index on payment_incidents (created_at, id);

-- The comparison of each Seoul date's charges with the gateway's.
create table reconciliations (
  date date primary key,
  failure_count integer not null default 0,
  completed_at timestamptz
);
