export const MARKETPLACE_TABLES = `
create table trade_groups (
  id uuid primary key,
  key text not null unique,
  name text not null,
  name_en text not null,
  pinyin text not null,
  sort_order int not null
);

create table trades (
  id uuid primary key,
  group_id uuid not null references trade_groups,
  key text unique,
  name text not null,
  name_en text not null,
  pinyin text not null,
  active boolean not null default true,
  is_catch_all boolean not null default false check (active or not is_catch_all),
  sort_order int generated always as identity
);

create table worker_profiles (
  user_id uuid primary key references users,
  real_name text not null,
  id_photo_url text not null,
  id_consent_at timestamptz not null,
  trade_ids uuid[] not null,
  base_lat float8 not null,
  base_lng float8 not null,
  base_district text,
  radius_km int not null,
  service_area_changed_at timestamptz[] not null default '{}',
  bio text not null,
  verification text not null check (verification in ('pending', 'verified', 'rejected', 'suspended')),
  reject_reason text,
  is_paused boolean not null default false,
  rating_distribution int[] not null default '{0,0,0,0,0}',
  rating_avg float8 not null default 0,
  rating_count int not null default 0,
  completed_count int not null default 0,
  completed_job_count int not null default 0,
  kept_quote_count int not null default 0,
  submitted_at timestamptz not null
);
create index worker_profiles_queue on worker_profiles (verification, submitted_at, user_id);

create table suspended_phones (
  phone_hash bytea primary key,
  reason text not null
);

-- One row for each trade of each worker who is verified and not paused.
-- (x, y, z) is the base as a unit vector, and max_chord_squared is the radius in the same space.
create table worker_coverage (
  worker_id uuid not null references worker_profiles,
  trade_id uuid not null references trades,
  lat float8 not null,
  lng float8 not null,
  x float8 not null,
  y float8 not null,
  z float8 not null,
  max_chord_squared float8 not null,
  lat_margin float8 not null,
  lng_margin float8 not null,
  primary key (worker_id, trade_id)
);
create index worker_coverage_matching on worker_coverage (trade_id, lat, lng)
  include (x, y, z, max_chord_squared, worker_id);

-- (x, y, z) is the exact point as a unit vector, and grid_* is the point on the privacy grid.
create table requests (
  id uuid primary key,
  customer_id uuid not null references users,
  trade_id uuid not null references trades,
  description text not null,
  photo_urls text[] not null,
  address_line text not null,
  district text not null,
  is_approximate boolean not null,
  lat float8,
  lng float8,
  x float8,
  y float8,
  z float8,
  grid_x float8,
  grid_y float8,
  grid_z float8,
  time_pref text not null,
  slot_date date,
  slot_part text,
  budget_cny int,
  status text not null check (status in ('open', 'assigned', 'expired', 'cancelled')),
  notified_worker_count int,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  check ((time_pref = 'slot') = (slot_date is not null and slot_part is not null))
);
create index requests_customer on requests (customer_id, created_at, id);
create index requests_expiry on requests (expires_at) where status = 'open';
create index requests_feed on requests (trade_id, lat, lng)
  include (x, y, z, grid_x, grid_y, grid_z, expires_at, customer_id, id) where status = 'open';

create table fan_out_queue (
  id uuid primary key,
  request_id uuid not null references requests
);

create table responses (
  id uuid primary key,
  request_id uuid not null references requests,
  worker_id uuid not null references worker_profiles,
  quote_cny int not null check (quote_cny > 0),
  note text not null,
  arrival_minutes int,
  warranty_days int,
  labour_cny int,
  materials_cny int,
  call_out_cny int,
  distance_km float8 not null,
  status text not null check (status in ('active', 'withdrawn', 'chosen', 'declined')),
  is_latest boolean not null default true check (is_latest or status = 'withdrawn'),
  created_at timestamptz not null
);
create index responses_request on responses (request_id);
create index responses_worker on responses (worker_id, created_at, id);
create index responses_active on responses (worker_id) where status = 'active';
create unique index responses_one_per_worker on responses (request_id, worker_id) where is_latest;

create table certificates (
  id uuid primary key,
  worker_id uuid not null references worker_profiles,
  kind text not null,
  photo_url text not null,
  expires_on date not null,
  status text not null check (status in ('pending', 'verified', 'rejected')),
  reject_reason text,
  created_at timestamptz not null
);
create index certificates_worker on certificates (worker_id, created_at, id);
create index certificates_queue on certificates (created_at, id) where status = 'pending';
create unique index certificates_one_pending on certificates (worker_id, kind)
  where status = 'pending';
`;
