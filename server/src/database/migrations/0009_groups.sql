create table groups (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  search_name text not null,
  city_id text collate "C" not null references cities,
  description text not null,
  owner_id uuid references users,
  member_count integer not null default 0,
  created_at timestamptz not null
);
create index groups_city_index on groups (city_id);
create index groups_search_name_index on groups using gin (search_name gin_trgm_ops);
create index groups_size_index on groups (member_count, id);

create table group_members (
  group_id uuid not null references groups,
  user_id uuid not null references users,
  -- A removed member keeps the row, because it prevents another join.
  is_removed boolean not null default false,
  join_order bigint generated always as identity,
  primary key (group_id, user_id)
);
create index group_members_order_index on group_members (group_id, join_order);
create index group_members_user_index on group_members (user_id);

create table posts (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups,
  sequence_number bigint generated always as identity,
  author_id uuid not null references users,
  body text not null,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index posts_feed_index on posts (group_id, sequence_number);
create index posts_author_index on posts (author_id);

create table post_reactions (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index post_reactions_user_index on post_reactions (user_id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  post_id uuid not null references posts on delete cascade,
  sequence_number bigint generated always as identity,
  parent_comment_id uuid references comments on delete cascade,
  parent_sequence_number bigint,
  -- Sorts the replies directly after their parent.
  thread_number bigint not null
    generated always as (coalesce(parent_sequence_number, sequence_number)) stored,
  author_id uuid not null references users,
  body text not null,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index comments_thread_index on comments (post_id, thread_number, sequence_number);
create index comments_parent_index on comments (parent_comment_id);
create index comments_author_index on comments (author_id);
