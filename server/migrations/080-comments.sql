create table comments (
  id id primary key,
  product_id id not null references products on delete cascade,
  -- The top-level comment that a reply stands under. Rows go only with their product.
  parent_id id,
  -- Null once the author's account is deleted.
  author_id id references members,
  -- Null once the comment or its author's account is deleted.
  body text,
  client_id text collate "C",
  deleted boolean not null default false,
  hidden boolean not null default false,
  -- It has text, is not hidden and its author is not suspended: what comment_count counts.
  is_public boolean not null default true,
  created_at timestamptz(3) not null,
  edited_at timestamptz(3),
  unique (author_id, product_id, client_id)
);

create index comments_by_product on comments (product_id, (parent_id is null), created_at, id);
create index comments_by_parent on comments (parent_id, created_at, id) where parent_id is not null;
