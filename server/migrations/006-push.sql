create table devices (
  token text primary key,
  platform text not null check (platform in ('ios', 'android')),
  user_id uuid not null references users on delete cascade,
  -- Null once the session has expired and been deleted. The device still receives pushes.
  session_id uuid references sessions on delete set null,
  registered_at timestamptz(3) not null default now()
);
create index on devices (user_id);
create index on devices (session_id);
