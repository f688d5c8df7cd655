create table votes (
  member_id id not null references members,
  product_id id not null references products on delete cascade,
  created_at timestamptz(3) not null,
  primary key (member_id, product_id)
);

create index votes_by_product on votes (product_id, created_at);
create index votes_by_member on votes (member_id, created_at, product_id);
