create table products (
  id id primary key,
  name text not null,
  tagline text not null,
  description text not null,
  website_url text not null,
  -- The same for every way of writing one website.
  website_key text collate "C" not null,
  logo_id id,
  launch_day date not null,
  maker_ids text[] collate "C" not null,
  category_ids text[] collate "C" not null,
  -- The total that an archive brought, which has no vote rows.
  carried_votes integer not null default 0,
  vote_count integer not null default 0 check (vote_count >= carried_votes),
  version integer not null default 0,
  comment_count integer not null default 0 check (comment_count >= 0),
  hidden boolean not null default false,
  created_at timestamptz(3) not null
);

create index products_by_day on products (launch_day, vote_count desc, created_at, id)
  where not hidden;
create index hidden_products_by_day on products (launch_day) where hidden;
create index products_by_votes on products (vote_count desc, created_at, id, launch_day)
  where not hidden;
create index products_by_website on products using hash (website_key);

-- products.maker_ids turned around, to find a maker's launches.
create table product_makers (
  member_id id not null references members,
  product_id id not null references products on delete cascade,
  launch_day date not null,
  primary key (product_id, member_id)
);

create index product_makers_by_member on product_makers (member_id, launch_day, product_id);

create function list_product_makers() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    delete from product_makers where product_id = new.id;
  end if;
  insert into product_makers (member_id, product_id, launch_day)
  select unnest(new.maker_ids), new.id, new.launch_day;
  return null;
end $$;

create trigger list_product_makers after insert or update of maker_ids, launch_day on products
  for each row execute function list_product_makers();
