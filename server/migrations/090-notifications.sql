create function random_id() returns id language sql volatile
  return left(md5(gen_random_uuid()::text), 16);

create table activity (
  id id not null default random_id(),
  recipient_id id not null,
  actor_id id not null references members on delete cascade,
  type text not null check (type in ('upvote', 'comment', 'follow')),
  product_id id,
  comment_id id,
  -- The comment answers one of the recipient's.
  is_reply boolean not null default false,
  -- An undone event keeps its row, so that doing it again pushes nothing.
  withdrawn boolean not null default false,
  -- When its push falls due. Upvotes that share this time share a push.
  push_at timestamptz(3),
  created_at timestamptz(3) not null,
  primary key (recipient_id, created_at, id),
  constraint activity_once unique nulls not distinct (actor_id, product_id, comment_id, recipient_id)
);

create index activity_upvotes on activity
  (recipient_id, ((created_at at time zone 'UTC')::date), product_id, created_at, id) include (actor_id)
  where type = 'upvote' and not withdrawn;
create index activity_others on activity (recipient_id, created_at, id)
  where type <> 'upvote' and not withdrawn;

-- Each entry that is read or counted is checked against these two short lists.
create index activity_silenced_actors on members (id) where suspended;
create index activity_silenced_products on products (id) where hidden;

-- This stands in for a foreign key, whose check would lock the recipient after the product and so
-- deadlock with the deletion of their account. The product's lock already orders the two.
create function erase_received_activity() returns trigger language plpgsql as $$
begin
  delete from activity where recipient_id = old.id;
  return null;
end $$;

create trigger erase_received_activity after delete on members
  for each row execute function erase_received_activity();

create table activity_reads (
  member_id id primary key references members on delete cascade,
  read_until timestamptz(3) not null
);

create table devices (
  session_id id primary key references sessions on delete cascade,
  member_id id not null,
  token text not null,
  platform text not null check (platform in ('ios', 'android', 'web')),
  updated_at timestamptz(3) not null
);

create index devices_by_member on devices (member_id);

-- The outbox. A row holds no words: it names one Activity entry, or a product for its upvotes.
create table pushes (
  id id primary key default random_id(),
  session_id id not null references devices on delete cascade,
  activity_id id,
  product_id id,
  due_at timestamptz(3) not null,
  sent_at timestamptz(3),
  -- Acknowledged by the device, or found to have nothing left to say.
  settled boolean not null default false,
  check (num_nonnulls(activity_id, product_id) = 1),
  unique (product_id, due_at, session_id)
);

create index pushes_by_device on pushes (session_id, settled, due_at, id);
create index pushes_unsent on pushes (due_at) where sent_at is null;
