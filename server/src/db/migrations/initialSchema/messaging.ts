export const MESSAGING_TABLES = `
-- One row for each party of an order.
create table chat_threads (
  order_id uuid not null references orders,
  user_id uuid not null references users,
  counterpart_id uuid not null references users,
  last_sequence int not null default 0,
  read_sequence int not null default 0 check (read_sequence <= last_sequence),
  updated_at timestamptz not null,
  primary key (order_id, user_id)
);
create index chat_threads_user on chat_threads (user_id, updated_at, order_id);
create index chat_threads_unread on chat_threads (user_id) where read_sequence < last_sequence;

create table messages (
  id uuid not null,
  order_id uuid not null references orders,
  sequence int not null,
  sender_id uuid not null references users,
  client_id text not null,
  text text,
  photo_url text,
  created_at timestamptz not null,
  primary key (order_id, sequence),
  unique (sender_id, client_id, order_id)
);
create index messages_sender on messages (sender_id, created_at);

-- The inbox and the push outbox. It has no foreign keys: one publish can write thousands of
-- rows, and each key would lock a row of users.
create table notifications (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  type text not null,
  request_id uuid,
  order_id uuid,
  trade_id uuid,
  is_silent boolean not null,
  is_dismissed boolean not null default false,
  read_at timestamptz,
  due_at timestamptz,
  attempt_count int not null default 0,
  created_at timestamptz not null,
  primary key (user_id, created_at, id)
);
create index notifications_unread on notifications (user_id, created_at) where read_at is null;
create index notifications_outbox on notifications (due_at) where due_at is not null;
create unique index notifications_one_per_job on notifications (request_id, user_id)
  where type in ('new_job', 'job_reposted');

create table device_tokens (
  token text primary key,
  session_id uuid not null unique references sessions on delete cascade,
  user_id uuid not null references users,
  platform text not null,
  updated_at timestamptz not null
);
create index device_tokens_user on device_tokens (user_id);

create table mail_outbox (
  id uuid primary key,
  subject text not null,
  text text not null,
  due_at timestamptz not null,
  attempt_count int not null default 0
);
`;
