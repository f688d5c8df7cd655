import {sql} from 'kysely';
import {inTransaction} from '../../platform/transaction.js';
import {matchActivityToComments} from '../notifications/index.js';
import {adjustCommentCounts, lockProducts} from '../products/index.js';
import {commentNotFound} from './shape.js';

const deservesToBePublic = sql`(
  c.body is not null and not c.hidden
  and not exists (select from members where id = c.author_id and suspended))`;

/**
 * The one door for whatever can make comments public or not. It applies `change`
 * to the comments `c` that are `chosen`, and moves counts and Activity for those
 * that really turned. Returns whether any comment was chosen.
 */
export const changeComments = (context, chosen, change) =>
  inTransaction(context, async context => {
    const {db} = context;
    const products = await db.rows(
      sql`select distinct product_id from comments c where ${chosen}`,
    );
    await lockProducts(
      context,
      products.map(product => product.productId),
    );
    const ids = (
      await db.rows(
        change
          ? sql`update comments c set ${change} where ${chosen} returning id`
          : sql`select id from comments c where ${chosen}`,
      )
    ).map(comment => comment.id);
    const turned = await db.rows(sql`
      update comments c set is_public = not is_public
      where c.id = any(${ids}) and c.is_public <> ${deservesToBePublic}
      returning id, product_id, case when is_public then 1 else -1 end as by`);
    await adjustCommentCounts(context, turned);
    await matchActivityToComments(
      context,
      turned.map(comment => comment.id),
    );
    return ids.length > 0;
  });

export const setCommentHidden = async (context, commentId, hidden) => {
  const isFound = await changeComments(
    context,
    sql`c.id = ${commentId}`,
    sql`hidden = ${hidden}`,
  );
  if (!isFound) {
    throw commentNotFound();
  }
};

/** Call in the transaction that suspended or restored the member. */
export const recountCommentsOf = (context, memberId) =>
  changeComments(context, sql`c.author_id = ${memberId}`);

/** Leaves a member's comments in place with neither author nor text. */
export const eraseCommentsOf = (context, memberId) =>
  changeComments(
    context,
    sql`c.author_id = ${memberId}`,
    sql`author_id = null, body = null, client_id = null`,
  );
