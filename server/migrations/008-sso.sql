create table sso_providers (
  org_id uuid primary key references organisations on delete cascade,
  issuer text not null,
  client_id text not null,
  -- Null for a public client.
  client_secret text
);

create table sso_domains (
  domain text primary key,
  org_id uuid not null references sso_providers on delete cascade
);
create index on sso_domains (org_id);

create table sso_attempts (
  state_hash text primary key,
  org_id uuid not null references sso_providers on delete cascade,
  nonce text not null,
  code_challenge text not null,
  redirect_uri text not null,
  expires_at timestamptz(3) not null
);
