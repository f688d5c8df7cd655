import {sql} from 'kysely';
import {memberColumns, toMember} from '../members/index.js';
import {isPublic} from '../products/index.js';
import {findCategory, listCategories} from './list.js';
import {listedRank} from './products.js';

const LEADING_PRODUCTS = sql.lit(100);
const SHORTLISTED_MAKERS = sql.lit(12);
const TOP_MAKERS = sql.lit(3);
const RELATED_CATEGORIES = sql.lit(6);

// Adding up a whole category would take longer the larger it grew, so the makers
// of its leading products are shortlisted, and only theirs are counted in full.
const listTopMakers = async (context, id) => {
  const makers = await context.db.rows(sql`
    select ${memberColumns}, total.* from (
      select m.* from (
        select unnest((select maker_ids from products where id = c.product_id)) as id, c.vote_count
        from (
          select * from category_products c
          where c.category_id = ${id} and c.launch_day <= ${context.clock.today()}
          order by ${listedRank} limit ${LEADING_PRODUCTS}) c
      ) credit join members m on m.id = credit.id and not m.suspended
      group by m.id order by sum(credit.vote_count) desc, m.id limit ${SHORTLISTED_MAKERS}
    ) m, lateral (
      select sum(p.vote_count) as upvote_count, count(*) as launch_count
      from product_makers made join products p on p.id = made.product_id
      where made.member_id = m.id and ${id} = any(p.category_ids) and ${isPublic(context)}
    ) total
    order by total.upvote_count desc, total.launch_count desc, m.id limit ${TOP_MAKERS}`);
  return makers.map(maker => toMember(context, maker));
};

const listRelated = async (context, id) => {
  const pairs = await context.db.rows(sql`
    select other_id, sum(product_count) as shared_count from (
      select other_id, product_count from category_pairs where category_id = ${id}
      union all
      select unnest((select category_ids from products where id = c.product_id)), -1
      from category_products c
      where c.category_id = ${id} and c.launch_day > ${context.clock.today()}
    ) pair
    where other_id <> ${id} group by 1 having sum(product_count) > 0
    order by 2 desc, 1 limit ${RELATED_CATEGORIES}`);
  const categories = await listCategories(context);
  return pairs.flatMap(({otherId, sharedCount}) =>
    categories
      .filter(category => category.id === otherId)
      .map(category => ({...category, sharedCount})),
  );
};

/** A category with its top makers and the categories it shares most products with. */
export const readCategory = async (context, idOrSlug) => {
  const category = await findCategory(context, idOrSlug);
  const [topMakers, related] = await Promise.all([
    listTopMakers(context, category.id),
    listRelated(context, category.id),
  ]);
  return {...category, topMakers, related};
};
