-- The great-circle distance. It uses hav(x) = (1 - cos x) / 2, because squaring the sine of a tiny
-- angle raises an underflow error in PostgreSQL.
create function haversine_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8) returns float8
language sql immutable parallel safe as $$
  select 2 * 6371 * asin(sqrt(least(1,
    (1 - cosd(lat2 - lat1) + cosd(lat1) * cosd(lat2) * (1 - cosd(lon2 - lon1))) / 2
  )))
$$;

-- A (lon, lat) box around a circle, with a 1 m margin for rounding errors. A circle that crosses
-- a pole or the antimeridian takes the full longitude range.
create function circle_bounds(lat float8, lon float8, radius_km float8) returns box
language plpgsql immutable strict parallel safe as $$
declare
  lat_delta float8 := degrees((radius_km + 0.001) / 6371);
  lon_delta float8;
begin
  if abs(lat) + lat_delta < 90 then
    lon_delta := asind(least(1, sind(lat_delta) / cosd(lat)));
    if abs(lon) + lon_delta < 180 then
      return box(point(lon - lon_delta, lat - lat_delta), point(lon + lon_delta, lat + lat_delta));
    end if;
  end if;
  return box(point(-180, lat - lat_delta), point(180, lat + lat_delta));
end
$$;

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
  area_name text,
  country_code char(2) references countries,
  -- The circle's centre. For a current-location profile, a copy of the user's last location.
  lat double precision,
  lon double precision,
  radius_km integer check (radius_km between 5 and 500),
  -- Null for a country or an unknown location.
  bounds box generated always as (circle_bounds(lat, lon, radius_km)) stored,
  min_threat integer not null check (min_threat between 1 and 5),
  enabled boolean not null default true,
  created_at timestamptz not null default now(),
  check ((area_type = 'country') = (country_code is not null))
);
create index on alert_profiles (user_id);
create index on alert_profiles using gist (bounds) where enabled and bounds is not null;
create index on alert_profiles (country_code, min_threat) where enabled and country_code is not null;

create function recenter_profiles() returns trigger
language plpgsql as $$
declare
  owner_id uuid := coalesce(new.user_id, old.user_id);
begin
  -- Waits for a concurrent profile write (see lockUser), so that the update sees its row.
  perform from users where id = owner_id for key share;
  -- After a delete, new.lat and new.lon are null.
  update alert_profiles set lat = new.lat, lon = new.lon
  where user_id = owner_id
    and area_type = 'current_location'
    and (lat, lon) is distinct from (new.lat, new.lon);
  return null;
end
$$;
create trigger recenter_profiles after insert or update of lat, lon or delete on last_locations
for each row execute function recenter_profiles();
