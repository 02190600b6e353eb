create table countries (
  code char(2) primary key,
  name text not null,
  aliases text[] not null,
  risk_level integer not null check (risk_level between 1 and 5),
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
  airport_codes text[] not null,
  risk_level integer not null check (risk_level between 1 and 5),
  updated_at timestamptz(3) not null default now()
);
create index on cities (country_code);
