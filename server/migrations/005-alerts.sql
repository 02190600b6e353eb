-- A fan-out inserts a row for each recipient, so every index and foreign key here slows it.
create table alerts (
  -- Not indexed alone: an alert is only looked up together with its user_id.
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- No foreign key: a published incident is never deleted, and the check's row lock would make an
  -- analyst's update wait for the fan-out.
  incident_id uuid not null,
  -- No foreign key: an alert outlives its profile, which may be deleted during a fan-out.
  profile_id uuid,
  revision integer not null,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  read_at timestamptz(3),
  primary key (incident_id, user_id)
);
create index on alerts (user_id, updated_at, id) include (read_at);
