create type player_position as enum ('GK', 'DEF', 'MID', 'FWD', 'ANY');
create type user_status as enum ('active', 'suspended', 'deleted');
create type user_role as enum ('player', 'staff');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text,
  birth_date date,
  display_name text,
  position player_position not null default 'ANY',
  skill_level smallint not null default 2 check (skill_level between 1 and 5),
  city_id text collate "C" references cities,
  photo_url text,
  plan_expires_at timestamptz,
  status user_status not null default 'active',
  suspended_at timestamptz,
  role user_role not null default 'player',
  block_list_version integer not null default 0,
  created_at timestamptz not null,
  check (birth_date is not null or status = 'deleted')
);

-- Partial, so that email is not a key column. Erasing a key column would lock the row FOR UPDATE,
-- which deadlocks with the foreign key checks of other transactions.
create unique index users_email_index on users (email) where email is not null;
create index users_suspended_index on users (suspended_at, id) where suspended_at is not null;

create table sign_in_codes (
  id bigint generated always as identity primary key,
  email_hash bytea not null,
  ip_hash bytea not null,
  code_hash bytea not null,
  failed_attempt_count integer not null default 0,
  is_used boolean not null default false,
  created_at timestamptz not null
);
create index sign_in_codes_email_index on sign_in_codes (email_hash, id);
create index sign_in_codes_ip_index on sign_in_codes (ip_hash);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index sessions_user_index on sessions (user_id);

create type session_token_kind as enum ('access', 'refresh');

create table session_tokens (
  token_hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  kind session_token_kind not null,
  expires_at timestamptz not null
);
create index session_tokens_session_index on session_tokens (session_id);

create table idempotency_keys (
  user_id uuid not null references users,
  key text not null,
  route text not null,
  -- Null only inside the transaction that creates the resource.
  resource_id uuid,
  created_at timestamptz not null,
  primary key (user_id, key, route)
);

create table usage_counters (
  user_id uuid not null references users,
  period_key text not null,
  joins_used integer not null default 0,
  creates_used integer not null default 0,
  primary key (user_id, period_key)
);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_blocked_index on blocks (blocked_id, blocker_id);
