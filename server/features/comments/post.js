import {sql} from 'kysely';
import {FIELDS} from '../../../domain/fields.js';
import {invalid, signedOut} from '../../platform/errors.js';
import {readFields} from '../../platform/fields.js';
import {newId} from '../../platform/ids.js';
import {inTransaction} from '../../platform/transaction.js';
import {recordComment} from '../notifications/index.js';
import {
  adjustCommentCounts,
  lockProducts,
  productNotFound,
} from '../products/index.js';
import {refuseBanned} from '../screening/index.js';
import {refuseSuspended} from '../sessions/index.js';
import {commentColumns, isListed, toComment} from './shape.js';

/** The text to store for what was typed, or a 422. */
export const readBody = async (context, typed) => {
  const fields = readFields({body: FIELDS.comment}, {body: typed});
  await refuseBanned(context, fields);
  return fields.body;
};

// A share lock, so that a suspension waits for this comment and then counts it.
const holdAuthor = async ({db}, authorId) => {
  const author = await db.row(
    sql`select suspended from members where id = ${authorId} for share`,
  );
  if (!author) {
    throw signedOut();
  }
  refuseSuspended(author);
};

/** The members that a reply answers. Refuses a parent that can't take replies. */
const findAnswered = async ({db}, draft) => {
  const {productId, authorId, parentId, replyToId} = draft;
  const answered = await db.rows(sql`
    select c.id, c.author_id, c.is_public from comments c
    where c.id in (${parentId}, ${replyToId ?? null}) and c.product_id = ${productId}
      and coalesce(c.parent_id, c.id) = ${parentId} and ${isListed(authorId)}`);
  if (!answered.some(comment => comment.id === parentId)) {
    throw invalid(
      "That comment can't be replied to. It may have been deleted.",
      {field: 'parentId'},
    );
  }
  return answered
    .filter(comment => comment.isPublic)
    .map(comment => comment.authorId);
};

/**
 * Stores `{productId, authorId, body}` and tells those concerned. A reply names
 * its top-level `parentId`, and may name the reply it answers as `replyToId`.
 * A repeated `clientId` gets the comment that was stored the first time.
 */
export const postComment = async (context, draft) => {
  const {productId, authorId, parentId = null, clientId = null} = draft;
  const body = await readBody(context, draft.body);
  return inTransaction(context, async context => {
    const {db, clock} = context;
    await holdAuthor(context, authorId);
    const [product] = await lockProducts(context, [productId]);
    if (!product?.isPublic) {
      throw productNotFound();
    }
    const earlier = await db.row(sql`
      select ${commentColumns(authorId)} from comments c
      where c.author_id = ${authorId} and c.product_id = ${productId} and c.client_id = ${clientId}`);
    if (earlier) {
      return toComment(context, earlier);
    }
    const answeredIds = parentId ? await findAnswered(context, draft) : [];
    const stored = await db.row(sql`
      insert into comments as c (id, product_id, parent_id, author_id, body, client_id, created_at)
      values (${newId()}, ${productId}, ${parentId}, ${authorId}, ${body}, ${clientId}, ${clock.now()})
      returning ${commentColumns(authorId)}`);
    await adjustCommentCounts(context, [{productId, by: 1}]);
    await recordComment(context, {...stored, productId, authorId, answeredIds});
    return toComment(context, stored);
  });
};
