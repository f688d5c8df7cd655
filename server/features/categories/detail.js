import {sql} from 'kysely';
import {memberColumns, toMember} from '../members/index.js';
import {isPublic} from '../products/index.js';
import {findCategory, listCategories} from './list.js';
import {listedRank} from './products.js';

const TOP_PRODUCT_LIMIT = sql.lit(100);
const CANDIDATE_MAKER_LIMIT = sql.lit(12);
const TOP_MAKER_LIMIT = sql.lit(3);
const RELATED_CATEGORIES = sql.lit(6);

// To keep the cost independent of the category's size, candidates come from its
// top TOP_PRODUCT_LIMIT products, and only candidates get a full aggregation.
const listTopMakers = async (context, categoryId) => {
  const makers = await context.db.rows(sql`
    with top_products as (
      select c.product_id, c.vote_count from category_products c
      where c.category_id = ${categoryId} and c.launch_day <= ${context.clock.today()}
      order by ${listedRank} limit ${TOP_PRODUCT_LIMIT}
    ), maker_votes as (
      select unnest((select maker_ids from products where id = product_id)) as maker_id, vote_count
      from top_products
    ), candidates as (
      select maker_id from maker_votes
      where maker_id not in (select id from members where suspended)
      group by maker_id order by sum(vote_count) desc, maker_id limit ${CANDIDATE_MAKER_LIMIT}
    )
    select ${memberColumns}, total.*
    from candidates join members m on m.id = candidates.maker_id, lateral (
      select sum(p.vote_count) as upvote_count, count(*) as launch_count
      from product_makers pm join products p on p.id = pm.product_id
      where pm.member_id = m.id and ${categoryId} = any(p.category_ids) and ${isPublic(context)}
    ) total
    order by total.upvote_count desc, total.launch_count desc, m.id limit ${TOP_MAKER_LIMIT}`);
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
