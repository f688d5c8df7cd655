-- What is nullable here is erased with the account of the reporter or of an author.
create table reports (
  id id primary key,
  reporter_id id references members,
  target_type text not null check (target_type in ('product', 'comment', 'user')),
  target_id id,
  -- Who wrote the target, and what it said when it was reported.
  author_ids text[] not null,
  reported_text text,
  reason text not null check (reason in ('spam', 'abuse', 'offtopic', 'other')),
  note text,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  created_at timestamptz(3) not null
);

create unique index reports_open_once on reports (target_type, target_id, reporter_id)
  where status = 'open';
create index reports_by_reporter on reports (reporter_id);
create index reports_by_author on reports using gin (author_ids);
