create table devices (
  id uuid primary key default gen_random_uuid(),
  token text not null unique,
  platform text not null check (platform in ('ios', 'android')),
  user_id uuid not null references users on delete cascade,
  -- Null once the session has expired and been deleted. The device still receives pushes.
  session_id uuid references sessions on delete set null,
  registered_at timestamptz(3) not null default now()
);
create index on devices (user_id);
create index on devices (session_id);

-- The final outcome of one revision's push to one device. A push awaiting a retry has no row.
-- No foreign keys: a row outlives its device, and the checks would slow every fan-out.
create table push_deliveries (
  incident_id uuid not null,
  revision integer not null,
  user_id uuid not null,
  device_id uuid not null,
  sent_at timestamptz(3),
  failure_reason text,
  primary key (incident_id, revision, user_id, device_id),
  check ((sent_at is null) <> (failure_reason is null))
);

-- The counts that remain for the delivery report once a revision's push_deliveries are deleted.
create table push_totals (
  incident_id uuid not null,
  revision integer not null,
  pushed_count integer not null,
  failed_count integer not null,
  last_sent_at timestamptz(3),
  primary key (incident_id, revision),
  foreign key (incident_id, revision) references incident_revisions on delete cascade
);
