create table alerts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  incident_id uuid not null references incidents on delete cascade,
  -- No foreign key: an alert outlives its profile, which may be deleted during a fan-out.
  profile_id uuid,
  revision integer not null,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  read_at timestamptz(3),
  unique (incident_id, user_id)
);
create index on alerts (user_id, updated_at, id);
