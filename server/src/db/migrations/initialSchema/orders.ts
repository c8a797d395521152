export const ORDER_TABLES = `
create sequence order_numbers maxvalue 90000000;

create table orders (
  id uuid primary key,
  -- The multiplier is coprime to the modulus, so numbers are unique but not consecutive.
  number text not null unique
    default (10000000 + nextval('order_numbers') * 56789011 % 90000000)::text,
  request_id uuid not null unique references requests,
  response_id uuid not null references responses,
  customer_id uuid not null references users,
  worker_id uuid not null references worker_profiles check (worker_id <> customer_id),
  trade_id uuid not null references trades,
  city_code text not null,
  price_cny int not null check (price_cny > 0),
  time_pref text not null,
  slot_date date,
  slot_part text,
  status text not null check (status in
    ('assigned', 'in_progress', 'awaiting_confirmation', 'completed', 'disputed', 'cancelled')),
  assigned_at timestamptz not null,
  status_changed_at timestamptz not null,
  deadline_at timestamptz,
  reminder_at timestamptz,
  door_code text not null,
  door_code_failure_count int not null default 0,
  door_code_confirmed_at timestamptz
);
create index orders_customer on orders (customer_id);
create index orders_worker on orders (worker_id, status);
create index orders_deadline on orders (deadline_at) where deadline_at is not null;
create index orders_reminder on orders (reminder_at) where reminder_at is not null;
create index orders_disputes on orders (status_changed_at, id) where status = 'disputed';
create index orders_price_guide on orders (trade_id, city_code, status_changed_at)
  include (price_cny, worker_id) where status = 'completed';

create table order_events (
  sequence bigint generated always as identity,
  order_id uuid not null references orders,
  status text not null,
  actor text not null,
  reason text,
  photo_urls text[] not null,
  created_at timestamptz not null,
  primary key (order_id, status)
);

create table order_changes (
  id uuid primary key,
  order_id uuid not null references orders,
  proposed_by text not null,
  previous_price_cny int not null,
  price_cny int,
  time_pref text check ((time_pref is null) <> (price_cny is null)),
  slot_date date,
  slot_part text,
  reason text not null,
  photo_url text,
  status text not null check (status in ('open', 'accepted', 'declined', 'withdrawn', 'lapsed')),
  created_at timestamptz not null,
  closed_at timestamptz
);
create index order_changes_order on order_changes (order_id);
create unique index order_changes_one_open on order_changes (order_id) where status = 'open';

create table reviews (
  id uuid primary key,
  order_id uuid not null unique references orders,
  worker_id uuid not null references worker_profiles,
  author_id uuid not null references users,
  trade_id uuid not null references trades,
  rating int not null check (rating between 1 and 5),
  comment text,
  reply text,
  created_at timestamptz not null
);
create index reviews_worker on reviews (worker_id, created_at, id);

create table reports (
  id uuid primary key,
  order_id uuid not null references orders,
  reporter_id uuid not null references users,
  reason text not null,
  photo_urls text[] not null,
  status text not null check (status in ('open', 'resolved')),
  resolution text,
  created_at timestamptz not null
);
create index reports_order on reports (order_id);
create index reports_reporter on reports (reporter_id);
create index reports_queue on reports (created_at, id) where status = 'open';
create unique index reports_one_open on reports (order_id, reporter_id) where status = 'open';

create table flags (
  id uuid primary key,
  reporter_id uuid not null references users,
  author_id uuid not null references users,
  subject_type text not null,
  subject_id uuid not null,
  subject_text text not null,
  reason text not null,
  status text not null check (status in ('open', 'resolved')),
  resolution text,
  created_at timestamptz not null
);
create index flags_reporter on flags (reporter_id, created_at);
create index flags_author on flags (author_id);
create index flags_queue on flags (created_at, id) where status = 'open';
create unique index flags_one_open on flags (reporter_id, subject_type, subject_id)
  where status = 'open';
`;
