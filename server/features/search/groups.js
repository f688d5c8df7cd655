import {sql} from 'kysely';
import {memberColumns, selectMembers} from '../members/index.js';
import {
  isPublic,
  productColumns,
  rankOrder,
  selectProducts,
} from '../products/index.js';
import {bestMatches, MEMBERS, PRODUCTS} from '../searchIndex/index.js';

// The index holds everything. These two decide what a search may show of it.
export const visibleProduct = context =>
  sql`select p.* from products p where p.id = entry.id and ${isPublic(context)}`;
export const visibleMember = sql`select * from members where id = entry.id and not suspended`;

const findProducts = (context, page) => {
  const matches = bestMatches(PRODUCTS, {
    ...page,
    visibleRow: visibleProduct(context),
    order: sql`-found.vote_count, found.created_at, found.id`,
  });
  return selectProducts(
    context,
    sql`select step, ${productColumns} from (${matches}) p order by step, ${rankOrder}`,
  );
};

const findMakers = (context, page) => {
  const matches = bestMatches(MEMBERS, {
    ...page,
    visibleRow: visibleMember,
    order: sql`-found.follower_count, found.id`,
  });
  return selectMembers(
    context,
    sql`select step, ${memberColumns} from (${matches}) m order by step, m.follower_count desc, m.id`,
  );
};

/** The groups that come from the index. `keyOf` is a row's place in its order. */
export const GROUPS = {
  products: {
    find: findProducts,
    keyOf: row => [row.step, -row.voteCount, row.createdAt, row.id],
    keyKinds: ['count', 'count', 'time', 'id'],
  },
  makers: {
    find: findMakers,
    keyOf: row => [row.step, -row.followerCount, row.id],
    keyKinds: ['count', 'count', 'id'],
  },
};
