create table categories (
  id id primary key,
  slug text not null unique,
  name text not null,
  icon text not null,
  description text not null,
  aliases text[] not null,
  -- A moderator's name outlasts the catalogue's.
  renamed boolean not null default false
);
