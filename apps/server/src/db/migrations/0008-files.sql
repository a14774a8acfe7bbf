create table files (
  id uuid primary key,
  user_id uuid references users on delete set null,
  name text not null,
  content_type text not null,
  byte_count integer not null,
  created_at timestamptz not null
);
create index on files (user_id);
