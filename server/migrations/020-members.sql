create table members (
  id id primary key,
  handle text collate "C" not null unique check (handle ~ '^[a-z0-9_-]{3,30}$'),
  display_name text not null,
  avatar_id id,
  bio text not null default '',
  website_url text not null default '',
  -- Both leave out suspended members, as the lists do.
  follower_count integer not null default 0 check (follower_count >= 0),
  following_count integer not null default 0 check (following_count >= 0),
  -- Rises whenever one of those two counts changes.
  version integer not null default 0,
  notify_upvotes boolean not null default true,
  notify_comments boolean not null default true,
  notify_follows boolean not null default true,
  -- A maker's profile from an archive, which nobody can sign in to.
  imported boolean not null default false,
  -- The name by which an import finds that profile again.
  import_key text collate "C",
  suspended boolean not null default false,
  moderator boolean not null default false,
  created_at timestamptz(3) not null
);

create unique index members_by_import_key on members (import_key) where import_key is not null;
