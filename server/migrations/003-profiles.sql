create table last_locations (
  user_id uuid primary key references users on delete cascade,
  session_id uuid references sessions on delete set null,
  lat double precision not null,
  lon double precision not null,
  captured_at timestamptz(3) not null
);
create index on last_locations (session_id);

create table alert_profiles (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null check (char_length(name) <= 40),
  area_type text not null check (area_type in ('current_location', 'country', 'point_radius')),
  country_code char(2) references countries,
  lat double precision,
  lon double precision,
  radius_km integer check (radius_km between 5 and 500),
  min_threat integer not null check (min_threat between 1 and 5),
  enabled boolean not null default true,
  -- The box around an enabled circle. Null for a country, a disabled profile or an unknown location.
  bounds box,
  created_at timestamptz not null default now()
);
create index on alert_profiles (user_id);
create index on alert_profiles using gist (bounds) where bounds is not null;
create index on alert_profiles (country_code, min_threat) where enabled and area_type = 'country';
