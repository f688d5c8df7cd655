-- Ids sort by their bytes, as they do in JavaScript, whatever the database's locale.
create domain id as text collate "C";

create table installation (
  only_row boolean primary key default true check (only_row),
  kind text not null,
  secret bytea not null
);

create table job_runs (
  name text primary key,
  started_at timestamptz(3) not null
);

create table images (
  id id primary key,
  bytes bytea not null
);

-- Socket.IO's adapter passes packets over 8,000 bytes through here.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
