-- `baseline`, `analyst_content` and the advisories are the inputs of a page. The levels, sections
-- and provenance are composed from them on each write, so that a read composes nothing.
create table countries (
  code char(2) primary key,
  name text not null,
  aliases text[] not null,
  region text not null,
  subregion text not null,
  currency_code text,
  -- The Wikidata id under which country-coder holds the borders.
  boundary_id text,
  administered_by char(2) references countries,
  baseline jsonb not null,
  analyst_content jsonb not null,
  advisory_summaries jsonb not null,
  emergency_numbers jsonb not null,
  risk_level integer not null check (risk_level between 1 and 5),
  level_provenance jsonb not null,
  raised_advisory_level integer,
  sections jsonb not null,
  section_provenance jsonb not null,
  unreviewed_section_count integer not null,
  revision integer not null default 1,
  updated_at timestamptz(3) not null default now()
);

create table cities (
  id uuid primary key default gen_random_uuid(),
  geonames_id integer not null unique,
  country_code char(2) not null references countries,
  name text not null,
  aliases text[] not null,
  lat double precision not null,
  lon double precision not null,
  population integer not null,
  time_zone text not null,
  is_capital boolean not null,
  airport_codes text[] not null,
  main_airport_code text,
  baseline jsonb not null,
  analyst_content jsonb not null,
  risk_level integer not null check (risk_level between 1 and 5),
  level_provenance jsonb not null,
  raised_advisory_level integer,
  sections jsonb not null,
  section_provenance jsonb not null,
  unreviewed_section_count integer not null,
  revision integer not null default 1,
  updated_at timestamptz(3) not null default now()
);
create index on cities (country_code);

-- Each government's latest level.
create table advisories (
  country_code char(2) not null references countries deferrable initially deferred,
  government text not null check (government in ('canada', 'uk', 'us')),
  score integer not null check (score between 1 and 4),
  has_regional_warning boolean not null,
  published_at timestamptz(3) not null,
  url text not null,
  origin text not null check (origin in ('baseline', 'import')),
  primary key (country_code, government)
);

-- Each government's latest imported text. It has its own date, as an index file has levels only.
create table advisory_texts (
  country_code char(2) not null,
  government text not null,
  -- The national score that the text describes.
  score integer not null,
  published_at timestamptz(3) not null,
  url text not null,
  content jsonb not null,
  primary key (country_code, government),
  foreign key (country_code, government) references advisories on delete cascade
);

create table content_edits (
  id uuid primary key default gen_random_uuid(),
  country_code char(2) references countries,
  city_id uuid references cities,
  revision integer not null,
  changes jsonb not null,
  author_id uuid references users on delete set null,
  created_at timestamptz(3) not null default now(),
  check (num_nonnulls(country_code, city_id) = 1)
);
create index on content_edits (author_id);
