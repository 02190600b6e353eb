create table organisations (
  id uuid primary key default gen_random_uuid(),
  slug text not null unique,
  name text not null,
  subscription_active boolean not null,
  entitlements jsonb not null,
  assistance_phone text,
  locate_url text,
  sso_enabled boolean not null default false
);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text,
  org_id uuid not null references organisations,
  role text not null default 'traveller' check (role in ('traveller', 'analyst')),
  active boolean not null default true,
  push_enabled boolean not null default true,
  password_hash text,
  invited_at timestamptz(3),
  -- The identity that the first single sign-on linked to this user.
  sso_issuer text,
  sso_subject text,
  created_at timestamptz(3) not null default now()
);
create index on users (org_id);
create unique index on users (org_id, sso_issuer, sso_subject) where sso_subject is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users on delete cascade,
  method text not null check (method in ('password', 'sso')),
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);

create table reset_tokens (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz(3) not null
);
create index on reset_tokens (user_id);

-- The layout that rate-limiter-flexible's PostgreSQL store requires.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
