create extension if not exists pg_trgm;

-- Great-circle distance (haversine).
create function distance_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8) returns float8
language sql immutable parallel safe
return 2 * 6371 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ^ 2
)));

create table cities (
  id text collate "C" primary key, -- The GeoNames id.
  name text not null,
  region text not null,
  country text not null,
  lat float8 not null,
  lon float8 not null,
  grid_cell integer not null,
  -- The bounding box of the default radius, so that one query reads a city and counts its matches.
  area_cells integer[] not null,
  lat_span float8 not null,
  lon_span float8 not null,
  time_zone text not null,
  population integer not null,
  feature_code text not null,
  search_name text collate "C" not null,
  -- Normalized names and codes of the region and the country.
  qualifiers text[] not null
);
create index cities_grid_cell_index on cities (grid_cell);
create index cities_search_name_index on cities (search_name);
create index cities_reversed_search_name_index on cities (reverse(search_name));

-- Normalized names and alternate names.
create table city_terms (
  term text collate "C" not null,
  city_id text collate "C" not null,
  is_alternate boolean not null,
  population integer not null
);
create index city_terms_term_index on city_terms (term) include (city_id, is_alternate, population);

-- The best terms for each prefix of 1 to 3 characters, whose ranges are too long to scan.
create table city_prefixes (
  prefix text collate "C" not null,
  term text collate "C" not null,
  city_id text collate "C" not null,
  is_alternate boolean not null,
  primary key (prefix, city_id)
);
