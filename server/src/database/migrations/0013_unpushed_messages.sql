-- message_id has no foreign key, so that deleting a conversation never waits for a claim on these rows.
create table unpushed_messages (
  message_id uuid primary key,
  push_at timestamptz not null
);
create index unpushed_messages_push_at_index on unpushed_messages (push_at);

insert into unpushed_messages (message_id, push_at)
select messages.id, messages.created_at
from conversations
join messages on messages.conversation_id = conversations.id
  and messages.sequence_number > conversations.last_pushed_sequence_number
where conversations.last_sequence_number > conversations.last_pushed_sequence_number;

select graphile_worker.complete_jobs(
  array(select id from graphile_worker.jobs where task_identifier = 'pushUnreadMessages')
);

comment on column conversations.last_pushed_sequence_number is
  'Unused. A 1.0.0 server reads it until its restart during an upgrade.';
