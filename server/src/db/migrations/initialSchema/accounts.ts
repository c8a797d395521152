export const ACCOUNT_TABLES = `
create table users (
  id uuid primary key,
  phone text,
  roles text[] not null default '{}' check (roles <@ '{customer,worker,operator}'),
  display_name text,
  has_custom_name boolean not null default false,
  avatar_url text,
  language text not null,
  notification_settings jsonb not null
    default '{"newJobs":true,"quotes":true,"orders":true,"chat":true,"quietHours":null}',
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((phone is null) = (deleted_at is not null))
);
-- Partial, so that erasing a phone number takes no lock that conflicts with foreign keys.
create unique index users_phone on users (phone) where phone is not null;
create index users_operators on users (id) where 'operator' = any(roles);

create table sessions (
  id uuid primary key,
  token_hash bytea not null unique,
  user_id uuid not null references users,
  last_used_at timestamptz not null
);
create index sessions_user on sessions (user_id);

create table sign_in_codes (
  id uuid primary key,
  phone_hash bytea not null,
  ip_hash bytea not null,
  code_hash bytea not null,
  attempt_count int not null default 0,
  is_used boolean not null default false,
  created_at timestamptz not null
);
create index sign_in_codes_phone on sign_in_codes (phone_hash, created_at);
create index sign_in_codes_ip on sign_in_codes (ip_hash, created_at);

create table idempotency_keys (
  user_id uuid not null references users,
  key_hash bytea not null,
  request_hash bytea not null,
  response_json text,
  created_at timestamptz not null,
  primary key (user_id, key_hash)
);

create table saved_addresses (
  id uuid primary key,
  user_id uuid not null references users,
  label text,
  address_line text not null,
  district text not null,
  lat float8,
  lng float8,
  last_used_at timestamptz not null
);
create index saved_addresses_user on saved_addresses (user_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users check (blocked_id <> blocker_id),
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index blocks_blocked on blocks (blocked_id, blocker_id);

create table uploads (
  id uuid primary key,
  owner_id uuid not null references users,
  purpose text not null,
  is_stored boolean not null default false,
  expires_at timestamptz,
  created_at timestamptz not null
);
create index uploads_owner on uploads (owner_id, created_at);
create index uploads_expiry on uploads (expires_at) where expires_at is not null;

create table attachments (
  upload_id uuid not null references uploads on delete cascade,
  subject_id uuid not null,
  primary key (upload_id, subject_id)
);
create index attachments_subject on attachments (subject_id);

create table audit_log (
  id uuid primary key,
  actor_id uuid not null references users,
  action text not null,
  subject_id uuid not null,
  detail text,
  created_at timestamptz not null
);
create index audit_log_subject on audit_log (subject_id);
`;
