create type report_target_type as enum ('user', 'message', 'post', 'comment', 'match');
create type report_reason as enum ('spam', 'harassment', 'inappropriate', 'underage', 'other');
create type report_state as enum ('open', 'actioned', 'dismissed');

-- target_id and context_id have no foreign keys, because the row outlives the content.
create table reported_items (
  id uuid primary key default gen_random_uuid(),
  target_type report_target_type not null,
  target_id uuid not null,
  -- The conversation of a message, the group of a post, the post of a comment or the venue of a match.
  context_id uuid,
  author_id uuid not null references users,
  -- The state of the newest report.
  state report_state not null,
  state_changed_at timestamptz not null,
  is_hidden boolean not null default false,
  unique (target_type, target_id)
);

create index reported_items_open_index on reported_items (state_changed_at, id) where state = 'open';
create index reported_items_resolved_index on reported_items (state_changed_at, id) where state <> 'open';

create table reports (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  item_id uuid not null references reported_items,
  reporter_id uuid not null references users,
  reason report_reason not null,
  note text not null,
  -- The target's text at the time of the report. Its attachments are copied to the item.
  content_text text not null,
  state report_state not null default 'open',
  created_at timestamptz not null
);

create index reports_item_index on reports (item_id, sequence_number);

create type moderator_action_type as enum ('hide', 'dismiss', 'suspend', 'lift_suspension');

create table moderator_actions (
  id bigint generated always as identity primary key,
  moderator_id uuid not null references users,
  action moderator_action_type not null,
  -- The user whom the action concerns.
  user_id uuid not null references users,
  item_id uuid references reported_items,
  created_at timestamptz not null
);

create index moderator_actions_user_index on moderator_actions (user_id, id);
