-- Products are filed in ten bands by their votes, and members by their followers.
-- Every key starts with its band's digit, so a search reads the index from the
-- top band down and stops when its page is full, however common the word.
create function search_band(popularity integer) returns integer language sql immutable
return width_bucket(popularity, '{1, 3, 8, 18, 40, 90, 200, 450, 1000}'::integer[]);

create function keys_in_band(keys text[], band integer) returns tsvector
language plpgsql immutable as $$
begin
  return array_to_tsvector(array(select band || substr(key, 2) from unnest(keys) key));
end $$;

create table search_products (
  id id primary key references products on delete cascade,
  keys tsvector not null
);

create table search_members (
  id id primary key references members on delete cascade,
  keys tsvector not null
);

create index search_products_by_key on search_products using gin (keys);
create index search_members_by_key on search_members using gin (keys);

-- Each indexed word once, to try the corrections of a typo against.
create table search_words (word text collate "C" primary key);

create function refile_product() returns trigger language plpgsql as $$
begin
  update search_products
  set keys = keys_in_band(tsvector_to_array(keys), search_band(new.vote_count))
  where id = new.id;
  return null;
end $$;

create function refile_member() returns trigger language plpgsql as $$
begin
  update search_members
  set keys = keys_in_band(tsvector_to_array(keys), search_band(new.follower_count))
  where id = new.id;
  return null;
end $$;

create trigger refile_product after update of vote_count on products for each row
  when (search_band(old.vote_count) <> search_band(new.vote_count))
  execute function refile_product();
create trigger refile_member after update of follower_count on members for each row
  when (search_band(old.follower_count) <> search_band(new.follower_count))
  execute function refile_member();

-- GIN's pending list makes bulk writes fast, but every search reads all of it,
-- so it is merged as soon as the statement that filled it ends.
create function merge_pending_keys() returns trigger language plpgsql as $$
begin
  perform gin_clean_pending_list(tg_argv[0]::regclass);
  return null;
end $$;

create trigger merge_pending_keys after insert on search_products
  execute function merge_pending_keys('search_products_by_key');
create trigger merge_pending_keys after update of vote_count on products
  execute function merge_pending_keys('search_products_by_key');
create trigger merge_pending_keys after insert on search_members
  execute function merge_pending_keys('search_members_by_key');
create trigger merge_pending_keys after update of follower_count on members
  execute function merge_pending_keys('search_members_by_key');
