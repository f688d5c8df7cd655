import {sql} from 'kysely';
import {firstDayOfPeriod} from '../../../domain/days.js';
import {PAGE_SIZE, readCursor} from '../../platform/paging.js';
import {productColumns, selectProductPage} from '../products/index.js';
import {findCategory} from './list.js';

/** `compareRank` over `category_products c`, as its indexes spell it. */
export const listedRank = sql`-c.vote_count, c.created_at, c.product_id`;

const ranksBelow = ([, votes, createdAt, id]) =>
  sql`(${listedRank}) > (${-votes}, ${createdAt}, ${id})`;

export const SORTS = {
  newest: {
    order: sql`c.launch_day desc, ${listedRank}`,
    follows: key =>
      sql`c.launch_day <= ${key[0]} and (c.launch_day < ${key[0]} or ${ranksBelow(key)})`,
  },
  votes: {order: listedRank, follows: ranksBelow},
};

export const PERIODS = ['all', 'year', 'month'];

/** A page of a category's public products. */
export const listCategoryProducts = async (
  context,
  idOrSlug,
  {sort = 'newest', period = 'all', cursor, limit = PAGE_SIZE} = {},
) => {
  const {id} = await findCategory(context, idOrSlug);
  const after = readCursor(cursor, ['day', 'count', 'time', 'id']);
  const {order, follows} = SORTS[sort];
  const today = context.clock.today();
  return selectProductPage(
    context,
    sql`
      select ${productColumns} from (
        select * from category_products c
        where c.category_id = ${id} and c.launch_day <= ${today}
          ${period === 'all' ? sql`` : sql`and c.launch_day >= ${firstDayOfPeriod(period, today)}`}
          ${after ? sql`and ${follows(after)}` : sql``}
        order by ${order} limit ${limit + 1}
      ) c, lateral (select * from products where id = c.product_id limit 1) p
      order by ${order}`,
    limit,
    product => [
      product.launchDay,
      product.voteCount,
      product.createdAt,
      product.id,
    ],
  );
};
