create table worker_heartbeats (
  -- The value of graphile_worker.jobs.locked_by.
  worker_pool_id text primary key,
  updated_at timestamptz not null default now()
);

-- The layout that @socket.io/postgres-adapter requires, for messages too large for NOTIFY.
create table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea not null
);
