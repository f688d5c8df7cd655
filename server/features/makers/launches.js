import {sql} from 'kysely';
import {readCursor} from '../../platform/paging.js';
import {
  isPublic,
  productColumns,
  selectProductPage,
} from '../products/index.js';

/** Joins `products p` by a lookup per row: `offset 0` rules out reading them all. */
export const lookUpProduct = id =>
  sql`cross join lateral (select * from products where id = ${id} offset 0) p`;

/**
 * A page of the products that are `shown` among the rows of `product_makers pm`
 * that `madeBy` picks: each once, newest first.
 */
export const pageOfLaunches = (context, {madeBy, shown}, {cursor, limit}) => {
  const after = readCursor(cursor, ['day', 'time', 'id']);
  return selectProductPage(
    context,
    sql`
      select ${productColumns}, p.hidden
      from (
        select distinct pm.launch_day, pm.product_id from product_makers pm
        where ${madeBy} ${after ? sql`and pm.launch_day <= ${after[0]}` : sql``}
        order by pm.launch_day desc, pm.product_id desc) made
      ${lookUpProduct(sql`made.product_id`)}
      where ${shown}
        ${after ? sql`and (p.launch_day, p.created_at, p.id) < (${after[0]}, ${after[1]}, ${after[2]})` : sql``}
      order by made.launch_day desc, p.created_at desc, p.id desc limit ${limit + 1}`,
    limit,
    product => [product.launchDay, product.createdAt, product.id],
  );
};

/** A maker's public launches. */
export const listLaunchesOf = (context, memberId, page) =>
  pageOfLaunches(
    context,
    {madeBy: sql`pm.member_id = ${memberId}`, shown: isPublic(context)},
    page,
  );

/** The same for the maker, led by the scheduled ones, which have no rank yet. */
export const listOwnLaunches = async (
  context,
  memberId,
  {withHidden, ...page},
) => {
  const shown = withHidden ? sql`true` : sql`not p.hidden`;
  const {items, nextCursor} = await pageOfLaunches(
    context,
    {madeBy: sql`pm.member_id = ${memberId}`, shown},
    page,
  );
  const today = context.clock.today();
  return {
    items: items.map(product =>
      product.launchDay > today ? {...product, rank: null} : product,
    ),
    nextCursor,
  };
};
