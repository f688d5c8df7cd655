import {sql} from 'kysely';
import {readCursor, toPage} from '../../platform/paging.js';
import {isPublic, productNotFound} from '../products/index.js';
import {
  commentColumns,
  commentNotFound,
  isListed,
  isReadableBy,
  standsAlone,
  toComment,
} from './shape.js';

/** How many replies come with their thread. The rest are paged. */
const FIRST_REPLIES = 10;

const sortKey = comment => [comment.createdAt, comment.id];

const isOnPublicProduct = (context, productId) =>
  sql`exists (select from products p where p.id = ${productId} and ${isPublic(context)})`;

const requirePublicProduct = async (context, productId) => {
  const {exists} = await context.db.row(
    sql`select ${isOnPublicProduct(context, productId)}`,
  );
  if (!exists) {
    throw productNotFound();
  }
};

/** The newest top-level comments that meet `condition`, with their first replies. */
const selectThreads = async (context, viewerId, condition, most) => {
  // Values that the planner can't see give one plan, on the index, which is kept.
  const rows = await context.db.rows(sql`
    with thread as (
      select c.* from comments c
      where (c.parent_id is null) = (select true) and ${condition} and ${isListed(viewerId)}
      order by c.created_at desc, c.id desc limit (select ${most}::integer))
    select ${commentColumns(viewerId)} from (
      table thread union all
      select reply.* from thread, lateral (
        select c.* from comments c where c.parent_id = thread.id and ${standsAlone(viewerId)}
        order by c.created_at, c.id limit ${sql.lit(FIRST_REPLIES + 1)}) reply) c
    order by c.created_at, c.id`);
  const comments = rows.map(row => toComment(context, row));
  const threads = comments.filter(comment => !comment.parentId).reverse();
  for (const thread of threads) {
    const replies = comments.filter(reply => reply.parentId === thread.id);
    const {items, nextCursor} = toPage(replies, FIRST_REPLIES, sortKey);
    thread.replies = items;
    thread.repliesCursor = nextCursor;
  }
  return threads;
};

const listThreads = async (context, {productId, viewerId}, page, condition) => {
  const [time, id] = readCursor(page.cursor, ['time', 'id']) ?? [
    'infinity',
    '',
  ];
  const threads = await selectThreads(
    context,
    viewerId,
    sql`c.product_id = ${productId} and ${isOnPublicProduct(context, productId)}
      and (c.created_at, c.id) < (${time}::timestamptz, ${id}) and ${condition}`,
    page.limit + 1,
  );
  if (threads.length === 0) {
    await requirePublicProduct(context, productId);
  }
  return toPage(threads, page.limit, sortKey);
};

/** A public product's threads, newest first, as `view.viewerId` sees them. */
export const listComments = (context, view, page) =>
  listThreads(context, view, page, sql`true`);

/** The threads in which none of the product's makers has written, and their count. */
export const listUnanswered = async (context, view, page) => {
  const {productId, viewerId} = view;
  const makerIds = sql`(select maker_ids from products where id = ${productId})::text[]`;
  const isUnanswered = sql`
    ${isReadableBy(viewerId)} and c.author_id <> all(${makerIds}) and c.id not in (
      select parent_id from comments
      where author_id = any(${makerIds}) and product_id = ${productId}
        and (parent_id is null) = false and is_public)`;
  const list = await listThreads(context, view, page, isUnanswered);
  const {count} = await context.db.row(sql`
    select count(*) from comments c
    where c.product_id = ${productId} and c.parent_id is null and ${isUnanswered}`);
  return {...list, count};
};

/** One listed comment or reply, without replies of its own, or a 404. */
export const readComment = async (context, {commentId, viewerId}) => {
  const row = await context.db.row(sql`
    select ${commentColumns(viewerId)} from comments c
    where c.id = ${commentId} and ${isListed(viewerId)}
      and ${isOnPublicProduct(context, sql`c.product_id`)}`);
  if (!row) {
    throw commentNotFound();
  }
  return toComment(context, row);
};

/** A comment and the thread that holds it, however far down either stands. */
export const readThread = async (context, view) => {
  const comment = await readComment(context, view);
  const [thread] = await selectThreads(
    context,
    view.viewerId,
    sql`c.id = ${comment.parentId ?? comment.id}`,
    1,
  );
  if (!thread) {
    throw commentNotFound();
  }
  return {thread, comment};
};

/** A comment's replies, oldest first. */
export const listReplies = async (context, view, {cursor, limit}) => {
  const [time, id] = readCursor(cursor, ['time', 'id']) ?? ['-infinity', ''];
  await readComment(context, view);
  const rows = await context.db.rows(sql`
    select ${commentColumns(view.viewerId)} from comments c
    where c.parent_id = ${view.commentId} and ${standsAlone(view.viewerId)}
      and (c.created_at, c.id) > (${time}::timestamptz, ${id})
    order by c.created_at, c.id limit ${limit + 1}`);
  return toPage(
    rows.map(row => toComment(context, row)),
    limit,
    sortKey,
  );
};
