create type attachment_parent_type as enum ('message', 'post', 'profile', 'report');

create table attachments (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  mime text not null,
  size_bytes integer not null,
  name text not null,
  width integer,
  height integer,
  -- All three are null until the upload is attached.
  parent_type attachment_parent_type,
  parent_id uuid,
  sort_order integer,
  -- The attachment from which a report's copy was made. It may have been deleted since.
  source_id uuid,
  created_at timestamptz not null
);
create index attachments_parent_index on attachments (parent_id);
create index attachments_owner_index on attachments (owner_id);
