-- A member who is asked to join a product's makers and has not answered yet.
create table launch_invitations (
  product_id id not null references products on delete cascade,
  member_id id not null references members on delete cascade,
  inviter_id id not null references members on delete cascade,
  created_at timestamptz(3) not null,
  primary key (product_id, member_id)
);

create index launch_invitations_by_member on launch_invitations (member_id, created_at);
create index launch_invitations_by_inviter on launch_invitations (inviter_id);
