create table trips (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  reference text not null,
  title text not null,
  start_date date not null,
  end_date date not null,
  active_until timestamptz(3) not null,
  segments jsonb not null,
  -- Colleagues on one booking share its reference.
  unique (user_id, reference)
);
