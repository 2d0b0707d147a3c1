create type conversation_type as enum ('direct', 'match', 'group');

create table conversations (
  -- The chat of a match or a group has the id of that match or group.
  id uuid primary key default gen_random_uuid(),
  type conversation_type not null,
  match_id uuid unique references matches on delete cascade,
  -- The two user ids of a direct conversation, sorted.
  direct_key text unique,
  -- Only a group's chat stores its title.
  title text,
  last_sequence_number integer not null default 0,
  last_pushed_sequence_number integer not null default 0,
  created_at timestamptz not null
);

create table conversation_members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users,
  -- Copied from the conversation, so that one inbox tab does not read the others.
  conversation_type conversation_type not null,
  last_read_sequence_number integer not null,
  is_muted boolean not null default false,
  primary key (conversation_id, user_id)
);
create index conversation_members_user_index on conversation_members (user_id, conversation_type);

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  sequence_number integer not null,
  author_id uuid not null references users,
  client_message_id uuid not null,
  body text not null,
  reply_to_id uuid,
  -- Hidden by moderation, which can be undone.
  hidden boolean not null default false,
  -- A deleted message keeps its row, without content, so that a late retry stores nothing.
  is_deleted boolean not null default false,
  created_at timestamptz not null,
  unique (conversation_id, sequence_number),
  unique (author_id, client_message_id)
);

create table message_reactions (
  message_id uuid not null references messages on delete cascade,
  user_id uuid not null references users,
  primary key (message_id, user_id)
);
create index message_reactions_user_index on message_reactions (user_id);
