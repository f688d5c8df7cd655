import {sql} from 'kysely';

const followsBy = (end, otherEnd) => sql`
  select f.${sql.id(end)} as id, count(*) from follows f
  join members other on other.id = f.${sql.id(otherEnd)} and not other.suspended group by 1`;

// Each side gives `(id, count)`; a missing row counts as zero.
const COUNTERS = {
  'votes of product': {
    stored: sql`select id, vote_count - carried_votes from products`,
    counted: sql`select product_id, count(*) from votes group by 1`,
  },
  'comments of product': {
    stored: sql`select id, comment_count from products`,
    counted: sql`
      select c.product_id, count(*) from comments c join members m on m.id = c.author_id
      where c.body is not null and not c.hidden and not m.suspended group by 1`,
  },
  'followers of member': {
    stored: sql`select id, follower_count from members`,
    counted: followsBy('maker_id', 'follower_id'),
  },
  'follows by member': {
    stored: sql`select id, following_count from members`,
    counted: followsBy('follower_id', 'maker_id'),
  },
  'products in categories': {
    stored: sql`select category_id || ' + ' || other_id, product_count from category_pairs`,
    counted: sql`
      select one || ' + ' || other, count(*)
      from products, unnest(category_ids) one, unnest(category_ids) other
      where not hidden group by 1`,
  },
  'listed votes of product': {
    stored: sql`select product_id || ' in ' || category_id, vote_count from category_products`,
    counted: sql`select id || ' in ' || unnest(category_ids), vote_count from products where not hidden`,
  },
};

/** Compares every counter with its rows, and lists those that differ. */
export const findWrongCounters = async ({db}) => {
  const wrong = [];
  for (const [counter, {stored, counted}] of Object.entries(COUNTERS)) {
    wrong.push(
      await db.rows(sql`
        select ${counter}::text as counter, id,
          coalesce(s.count, 0) as stored, coalesce(c.count, 0) as counted
        from (${stored}) s (id, count) full join (${counted}) c (id, count) using (id)
        where coalesce(s.count, 0) <> coalesce(c.count, 0)`),
    );
  }
  return wrong.flat();
};
