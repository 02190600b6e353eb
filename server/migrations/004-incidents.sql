create table incidents (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  facts text not null,
  advice text not null,
  lat double precision not null,
  lon double precision not null,
  threat_level integer not null check (threat_level between 1 and 5),
  country_code char(2) not null references countries,
  location_label text not null,
  status text not null check (status in ('draft', 'published', 'updated', 'closed')),
  closure_reason text check (closure_reason in ('resolved', 'retracted')),
  revision integer not null default 1,
  author_id uuid not null references users,
  occurred_at timestamptz(3) not null,
  published_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  idempotency_key text,
  -- These identify a retry of the request that created the incident, and of its latest change.
  create_request_hash text,
  patch_request_hash text,
  unique (author_id, idempotency_key)
);
create index on incidents (updated_at, id);
create index on incidents (status, updated_at, id);
create index on incidents (updated_at, id) where status in ('published', 'updated');
create index on incidents using gist (point(lon, lat)) where status in ('published', 'updated');
create index on incidents (country_code, updated_at) where status in ('published', 'updated');

create table incident_revisions (
  incident_id uuid not null references incidents on delete cascade,
  revision integer not null,
  title text not null,
  facts text not null,
  advice text not null,
  lat double precision not null,
  lon double precision not null,
  threat_level integer not null,
  country_code char(2) not null,
  location_label text not null,
  status text not null,
  closure_reason text,
  update_note text,
  author_id uuid not null references users,
  occurred_at timestamptz(3) not null,
  published_at timestamptz(3) not null default now(),
  primary key (incident_id, revision)
);
