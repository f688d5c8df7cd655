-- The moderator, target and reason are erased with the account that they could name.
create table moderation_log (
  id id primary key,
  moderator_id id references members,
  action text not null,
  target_type text not null,
  target_id text,
  author_ids text[] not null,
  -- What changed, where the action alone doesn't say.
  detail text,
  reason text,
  created_at timestamptz(3) not null
);

create index moderation_log_by_time on moderation_log (created_at, id);
create index moderation_log_by_target on moderation_log (target_id, created_at, id);
create index moderation_log_by_moderator on moderation_log (moderator_id);
create index moderation_log_by_author on moderation_log using gin (author_ids);
