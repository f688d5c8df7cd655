create table sessions (
  id id primary key,
  token_hash text collate "C" not null unique,
  member_id id not null references members on delete cascade,
  last_used_at timestamptz(3) not null
);

create index sessions_by_member on sessions (member_id);
