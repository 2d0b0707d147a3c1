create table templates (
  id uuid primary key default gen_random_uuid(),
  organizer_id uuid not null references users,
  venue_id uuid not null references venues,
  title text not null,
  weekday integer not null check (weekday between 1 and 7),
  -- The venue's wall clock as HH:mm.
  local_time text not null,
  duration_min integer not null,
  capacity integer not null,
  skill_level smallint not null check (skill_level between 1 and 5),
  auto_confirm boolean not null,
  notes text not null,
  fee_note text,
  constraint templates_identity unique (organizer_id, weekday, local_time, title, venue_id)
);

-- No foreign key: clearing it when a template is deleted would lock matches out of id order.
alter table matches add column template_id uuid;

create type attendance as enum ('unknown', 'present', 'absent', 'no_show');
alter table participations add column attendance attendance not null default 'unknown';

create table saved_searches (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  city_id text collate "C" not null references cities,
  radius_km integer not null,
  -- Sorted. An empty array accepts every value.
  levels smallint[] not null,
  weekdays integer[] not null,
  alert_on boolean not null,
  -- Derived from the city and the radius, so that the alert job filters without a join.
  lat float8 not null,
  lon float8 not null,
  lat_span float8 not null,
  lon_span float8 not null,
  grid_cell integer not null,
  constraint saved_searches_identity unique (user_id, city_id, radius_km, levels, weekdays)
);
create index saved_searches_alert_index on saved_searches (grid_cell) where alert_on;

create table favorite_venues (
  user_id uuid not null references users,
  venue_id uuid not null references venues,
  primary key (user_id, venue_id)
);
