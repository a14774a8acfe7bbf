create type file_content_type as enum ('image/jpeg', 'application/pdf');

create table files (
  -- Also the key of the content in the file store.
  id uuid primary key,
  user_id uuid references users on delete set null,
  name text not null,
  content_type file_content_type not null,
  byte_count integer not null,
  created_at timestamptz not null,
  -- Null while a reading or a request refers to the file.
  expires_at timestamptz
);
create index on files (user_id);
create index on files (expires_at) where expires_at is not null;
