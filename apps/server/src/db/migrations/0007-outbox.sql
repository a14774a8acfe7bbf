create type message_state as enum ('pending', 'sent', 'failed', 'skipped');
create type channel_status as enum ('delivered', 'accepted', 'retrying', 'failed');

-- One row for each recipient. It holds a type and a reference, never the text.
create table messages (
  id bigint generated always as identity primary key,
  type text collate "C" not null,
  ref_id text collate "C" not null,
  occurrence text collate "C" not null default '',
  -- No foreign keys: a bulk run would look up and lock every recipient's row.
  user_id uuid,
  contract_id bigint,
  phone text,
  language language_code,
  created_at timestamptz not null,
  -- The columns below are unindexed and the pages half empty, so a result is a heap-only update.
  state message_state not null default 'pending',
  -- Null for a channel that was not used.
  push_status channel_status,
  messenger_status channel_status,
  sms_status channel_status,
  -- Why the message was skipped, or its latest failure on any channel.
  reason text,
  attempt_count smallint not null default 0,
  sent_at timestamptz,
  unique nulls not distinct (user_id, ref_id, type, occurrence, phone),
  check ((user_id is null) <> (phone is null))
) with (fillfactor = 45);
create index on messages (contract_id) where contract_id is not null;
create index on messages using brin (created_at) with (autosummarize = on);

create function delete_user_messages() returns trigger language plpgsql as $$
begin
  delete from messages where user_id = old.id;
  return null;
end $$;

create trigger delete_messages after delete on users
  for each row execute function delete_user_messages();

create type message_lane as enum ('urgent', 'event', 'bulk');

-- The send queue. A worker holds a row's lock while it sends, and deletes the row with the results.
create table message_batches (
  id bigint generated always as identity primary key,
  lane message_lane not null,
  type text not null,
  message_ids bigint[] not null,
  -- The sends that a provider has accepted and not yet reported on.
  tickets jsonb not null default '[]',
  due_at timestamptz not null
);
create index on message_batches (lane, due_at, id);

create type reminder_type as enum ('payment', 'reading', 'safety', 'visit', 'request');

-- A missing row means the default for its type.
create table notification_preferences (
  user_id uuid not null references users on delete cascade,
  type reminder_type not null,
  push boolean not null,
  messenger boolean not null,
  sms boolean not null,
  primary key (user_id, type)
);

create type device_platform as enum ('ios', 'android');

create table devices (
  push_token text primary key,
  platform device_platform not null,
  user_id uuid not null references users on delete cascade,
  -- Ending the session, for any reason, unbinds the device.
  token_hash bytea not null unique references sessions on delete cascade on update cascade
);
create index on devices (user_id);
