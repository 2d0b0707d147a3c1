-- importCities fills the new column and tables after this migration.

-- The result of normalizeCountyName, or '' for a city without a county.
alter table cities add column search_county text not null default '';

-- Normalized names of regions and countries, each with its largest cities.
create table city_area_terms (
  term text collate "C" not null,
  city_id text collate "C" not null,
  primary key (term, city_id)
);

-- Each CITY_IMPORT_VERSION that has been imported.
create table city_imports (
  version integer primary key
);
