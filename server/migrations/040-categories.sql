create table categories (
  id id primary key,
  slug text not null unique,
  name text not null
);
