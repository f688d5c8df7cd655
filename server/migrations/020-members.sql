create table members (
  id id primary key,
  handle text collate "C" not null unique check (handle ~ '^[a-z0-9_-]{3,30}$'),
  display_name text not null,
  avatar_id id,
  bio text not null default '',
  website_url text not null default '',
  follower_count integer not null default 0 check (follower_count >= 0),
  following_count integer not null default 0 check (following_count >= 0),
  -- A maker's profile from an archive, which nobody can sign in to.
  imported boolean not null default false,
  suspended boolean not null default false,
  moderator boolean not null default false,
  created_at timestamptz(3) not null
);
