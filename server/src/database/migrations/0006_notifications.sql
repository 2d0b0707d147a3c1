create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  type text not null,
  title text not null,
  -- A list of BodyPart. It holds no user's name: the name of actor_id is read at display time.
  body jsonb not null,
  path text not null,
  actor_id uuid references users,
  unique_key text,
  is_read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_user_index on notifications (user_id, sequence_number);
create index notifications_created_index on notifications (created_at);
create index notifications_unread_index on notifications (user_id, sequence_number) where not is_read;
create unique index notifications_unique_key_index on notifications (user_id, unique_key)
  where unique_key is not null;

-- A user without a row has every category enabled.
create table notification_prefs (
  user_id uuid primary key references users,
  match_updates boolean not null,
  chat boolean not null,
  alerts boolean not null,
  groups boolean not null
);

create type device_platform as enum ('ios', 'android');
create type apns_environment as enum ('production', 'sandbox');

create table device_tokens (
  -- Ending the session ends delivery to its device.
  session_id uuid primary key references sessions on delete cascade,
  token text not null unique,
  platform device_platform not null,
  environment apns_environment,
  uses24_hour_clock boolean not null,
  registered_at timestamptz not null,
  check ((platform = 'ios') = (environment is not null))
);

-- Messages that wait for an Android device's next poll.
create table queued_pushes (
  session_id uuid not null references device_tokens on delete cascade,
  message_id text not null,
  title text not null,
  body text not null,
  path text not null,
  actor_id uuid references users,
  created_at timestamptz not null,
  primary key (session_id, message_id)
);
