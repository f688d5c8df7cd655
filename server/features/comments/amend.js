import {addMinutes} from 'date-fns/addMinutes';
import {sql} from 'kysely';
import {COMMENT_EDIT_MINUTES} from '../../../domain/fields.js';
import {forbidden} from '../../platform/errors.js';
import {inTransaction} from '../../platform/transaction.js';
import {readBody} from './post.js';
import {readComment} from './read.js';
import {commentNotFound} from './shape.js';
import {changeComments} from './visibility.js';

const findOwn = async ({db}, {commentId, viewerId}) => {
  const comment = await db.row(sql`
    select author_id, is_public, created_at from comments where id = ${commentId}`);
  if (comment?.authorId === viewerId) {
    return comment;
  }
  throw comment?.isPublic
    ? forbidden('Only its author can change a comment.')
    : commentNotFound();
};

export const editComment = async (context, view, typed) => {
  const body = await readBody(context, typed);
  return inTransaction(context, async context => {
    const now = context.clock.now();
    const {createdAt} = await findOwn(context, view);
    if (now > addMinutes(createdAt, COMMENT_EDIT_MINUTES)) {
      throw forbidden(
        `A comment can be edited only in its first ${COMMENT_EDIT_MINUTES} minutes.`,
      );
    }
    const edited = await context.db.row(sql`
      update comments
      set body = ${body}, edited_at = case when body = ${body} then edited_at else ${now} end
      where id = ${view.commentId} and is_public returning id`);
    if (!edited) {
      throw commentNotFound();
    }
    return readComment(context, view);
  });
};

/** Erases the text for good, hidden or not. A repeat changes nothing. */
export const deleteComment = async (context, view) => {
  await findOwn(context, view);
  await changeComments(
    context,
    sql`c.id = ${view.commentId}`,
    sql`deleted = true, body = null`,
  );
};
