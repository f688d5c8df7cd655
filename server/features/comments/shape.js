import {sql} from 'kysely';
import {notFound} from '../../platform/errors.js';
import * as schema from '../../platform/schemas.js';
import {memberColumns, memberSchema, toMember} from '../members/index.js';

export const commentNotFound = () => notFound('This comment');

const ownFields = {
  id: schema.id,
  parentId: schema.nullable(schema.id),
  state: schema.oneOf(['visible', 'deleted', 'authorDeleted', 'hidden']),
  author: schema.nullable(memberSchema),
  body: schema.nullable(schema.text),
  createdAt: schema.time,
  editedAt: schema.nullable(schema.time),
};

const replySchema = schema.object({
  ...ownFields,
  replies: {...schema.arrayOf({}), maxItems: 0},
});

export const commentSchema = schema.object({
  ...ownFields,
  replies: schema.arrayOf(replySchema),
  repliesCursor: {
    ...schema.nullable(schema.text),
    description: 'Where more replies follow, for /comments/{id}/replies',
  },
});

// Every fragment here speaks of `comments c`. A guest's `viewerId` is null.

export const isReadableBy = viewerId => sql`(
  c.is_public and c.author_id not in (select blocked_id from blocks where blocker_id = ${viewerId}))`;

const isByDeletedMember = sql`(c.author_id is null and not c.deleted and not c.hidden)`;

/** A comment that is listed whether or not it has replies. */
export const standsAlone = viewerId =>
  sql`(${isReadableBy(viewerId)} or ${isByDeletedMember})`;

/** A comment that is listed, if only as a placeholder above its replies. */
export const isListed = viewerId => sql`
  case when ${standsAlone(viewerId)} then true else coalesce((
    select true from (select c.id) parent, comments c
    where c.parent_id = parent.id and ${standsAlone(viewerId)} limit 1), false) end`;

/** What `toComment` needs. */
export const commentColumns = viewerId => sql`
  c.id, c.parent_id, c.body, c.created_at, c.edited_at,
  case when ${isReadableBy(viewerId)} then 'visible' when c.deleted then 'deleted'
    when ${isByDeletedMember} then 'authorDeleted' else 'hidden' end as state,
  (select to_json(author) from (
    select ${memberColumns} from members m where m.id = c.author_id) author) as author`;

export const toComment = (context, row) => {
  const isVisible = row.state === 'visible';
  return {
    id: row.id,
    parentId: row.parentId,
    state: row.state,
    author: isVisible ? toMember(context, row.author) : null,
    body: isVisible ? row.body : null,
    createdAt: row.createdAt,
    editedAt: isVisible ? row.editedAt : null,
    replies: [],
    repliesCursor: null,
  };
};
