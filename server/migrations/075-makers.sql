create table feed_visits (
  member_id id primary key references members on delete cascade,
  visited_at timestamptz(3) not null
);

-- The feed of someone who follows many makers walks back through the days.
create index product_makers_by_day on product_makers (launch_day, product_id, member_id);

-- Suggestions count the votes of the last 30 days.
create index votes_by_time on votes (created_at) include (product_id);
