create table venues (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null,
  search_name text not null,
  search_address text not null,
  lat float8 not null,
  lon float8 not null,
  grid_cell integer not null,
  has_pin boolean not null,
  city_id text collate "C" not null references cities,
  time_zone text not null,
  match_count integer not null default 0,
  unique (id, lat, lon, grid_cell)
);
-- Hashed because normalization can expand the text past the size limit of an index row.
create unique index venues_identity_index on venues (city_id, md5(search_name), md5(search_address));
create index venues_grid_cell_index on venues (grid_cell, match_count, id);

create table matches (
  id uuid primary key default gen_random_uuid(),
  organizer_id uuid not null references users,
  venue_id uuid not null,
  title text not null,
  start_utc timestamptz not null,
  -- The venue's wall clock as YYYY-MM-DDTHH:mm, which sorts and compares as text.
  start_local text collate "C" not null,
  utc_offset_minutes integer not null,
  -- The start_local that players first signed up for. Null until the match moves after a join.
  anchor_start_local text,
  duration_min integer not null,
  capacity integer not null,
  confirmed_count integer not null default 0,
  skill_level smallint not null check (skill_level between 1 and 5),
  auto_confirm boolean not null,
  notes text not null default '',
  fee_note text,
  -- Copied from the venue, so that Discover filters without a join.
  lat float8 not null,
  lon float8 not null,
  grid_cell integer not null,
  -- The cascade moves the matches of a venue that receives its pin later.
  foreign key (venue_id, lat, lon, grid_cell) references venues (id, lat, lon, grid_cell)
    on update cascade,
  hidden boolean not null default false,
  cancelled_at timestamptz,
  created_at timestamptz not null,
  check (confirmed_count between 0 and capacity)
);
-- Omits confirmed_count, so that a join writes no index entry.
create index matches_discover_index on matches (grid_cell, start_utc, id)
  include (lat, lon, organizer_id, skill_level, start_local)
  where cancelled_at is null and not hidden;
create index matches_organizer_index on matches (organizer_id, start_utc);
create index matches_venue_index on matches (venue_id, start_utc);

create type participation_state as enum ('requested', 'confirmed', 'waitlisted', 'left', 'removed');

create table participations (
  id uuid primary key default gen_random_uuid(),
  match_id uuid not null references matches on delete cascade,
  user_id uuid not null references users,
  -- Copied from the match, so that an index orders a user's matches.
  match_start_utc timestamptz not null,
  state participation_state not null,
  -- The player's position at the time of the join.
  position player_position not null,
  -- Renewed on every state change, so it orders the players of one state by arrival.
  queue_order bigint generated always as identity,
  joined_at timestamptz not null
);
-- A removed participation stays current, because it prevents another join.
create unique index participations_current_index on participations (match_id, user_id)
  where state <> 'left';
create index participations_match_index on participations (match_id);
create index participations_timeline_index on participations (user_id, match_start_utc, match_id);
