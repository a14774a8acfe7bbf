create table notices (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null,
  title_en text,
  body_en text,
  -- Customers see the notice from this time on.
  published_at timestamptz not null,
  version integer not null default 1
);
create index on notices (published_at, id);

create type terms_kind as enum ('service', 'privacy', 'autoDebit');

create table terms (
  id uuid primary key default gen_random_uuid(),
  kind terms_kind not null,
  version integer not null,
  title text not null,
  body text not null,
  title_en text,
  body_en text,
  effective_on date not null,
  published_at timestamptz not null,
  unique (kind, version)
);

-- Consents refer to a version, so its text must never change.
create trigger append_only before update or delete or truncate on terms
  for each statement execute function reject_modification();

create table consents (
  user_id uuid not null references users on delete cascade,
  terms_id uuid not null references terms,
  agreed_at timestamptz not null,
  primary key (user_id, terms_id)
);
