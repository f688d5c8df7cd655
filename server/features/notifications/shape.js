import {sql} from 'kysely';
import {cleanLine, firstCharacters} from '../../../domain/text.js';
import * as schema from '../../platform/schemas.js';
import {memberColumns, memberSchema, toMember} from '../members/index.js';
import {ACTIVITY_TYPES} from './rules.js';

const EXCERPT_LENGTH = 140;

export const activityFields = {
  id: schema.id,
  type: schema.oneOf(ACTIVITY_TYPES),
  actor: memberSchema,
  productId: schema.nullable(schema.id),
  productName: schema.nullable(schema.text),
  commentId: schema.nullable(schema.id),
  excerpt: schema.nullable(schema.text),
  isReply: schema.boolean,
  createdAt: schema.time,
  read: schema.boolean,
};

/** What `toActivity` needs of `activity a`. */
export const activityColumns = sql`
  a.id, a.type, a.product_id, a.comment_id, a.is_reply, a.created_at,
  (select to_json(actor) from (
    select ${memberColumns} from members m where m.id = a.actor_id) actor) as actor,
  (select name from products where id = a.product_id) as product_name,
  (select body from comments where id = a.comment_id) as body`;

const excerptOf = body => {
  const line = cleanLine(body);
  const start =
    line.length > EXCERPT_LENGTH ? firstCharacters(line, EXCERPT_LENGTH) : line;
  return start === line ? line : `${start.trimEnd()}…`;
};

export const toActivity = (context, {actor, body, ...entry}) => ({
  ...entry,
  actor: toMember(context, actor),
  excerpt: body && excerptOf(body),
});
