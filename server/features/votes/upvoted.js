import {sql} from 'kysely';
import {readCursor} from '../../platform/paging.js';
import {
  isPublic,
  productColumns,
  selectProductPage,
} from '../products/index.js';

const fromUpvoted = (context, memberId) => sql`
  from votes v join products p on p.id = v.product_id
  where v.member_id = ${memberId} and ${isPublic(context)}`;

export const listVotedProductIds = async (context, memberId) => {
  const rows = await context.db.rows(
    sql`select p.id ${fromUpvoted(context, memberId)}`,
  );
  return rows.map(row => row.id);
};

/** The products that a member upvoted, latest vote first. */
export const listUpvoted = (context, memberId, {cursor, limit}) => {
  const after = readCursor(cursor, ['time', 'id']);
  return selectProductPage(
    context,
    sql`
      select ${productColumns}, v.created_at as voted_at ${fromUpvoted(context, memberId)}
        ${after ? sql`and (v.created_at, v.product_id) < (${after[0]}, ${after[1]})` : sql``}
      order by v.created_at desc, v.product_id desc limit ${limit + 1}`,
    limit,
    product => [product.votedAt, product.id],
  );
};
