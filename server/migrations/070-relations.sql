-- No cascade: a follow must leave together with the counts that it is in.
create table follows (
  follower_id id not null references members,
  maker_id id not null references members,
  created_at timestamptz(3) not null,
  primary key (follower_id, maker_id),
  check (follower_id <> maker_id)
);

create index follows_by_maker on follows (maker_id, created_at, follower_id);
create index follows_by_follower on follows (follower_id, created_at, maker_id);

create table blocks (
  blocker_id id not null references members on delete cascade,
  blocked_id id not null references members on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);

create index blocks_by_blocked on blocks (blocked_id);
