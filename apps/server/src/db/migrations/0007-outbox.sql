create table messages (
  id bigint generated always as identity primary key,
  type text not null,
  ref_id text not null,
  occurrence text not null default '',
  user_id uuid references users on delete cascade,
  contract_id bigint,
  phone text,
  language language_code,
  created_at timestamptz not null,
  due_at timestamptz,
  unique nulls not distinct (ref_id, type, occurrence, user_id, phone)
);
