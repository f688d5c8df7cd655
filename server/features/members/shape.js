import {sql} from 'kysely';
import * as schema from '../../platform/schemas.js';
import {imageUrl} from '../images/index.js';

export const memberFields = {
  id: schema.id,
  handle: schema.text,
  displayName: schema.text,
  avatarUrl: schema.nullable(schema.text),
  bio: schema.text,
  followerCount: schema.integer,
  followingCount: schema.integer,
  version: schema.integer,
};

export const memberSchema = schema.object(memberFields);

export const memberParams = schema.object({
  id: {...schema.id, description: "A member's id, or @ and their handle"},
});

/** What `toMember` needs of `members m`, named to suit `json_agg` too. */
export const memberColumns = sql`
  m.id, m.handle, m.display_name as "displayName", m.avatar_id as "avatarId", m.bio,
  m.follower_count as "followerCount", m.following_count as "followingCount", m.version`;

export const toMember = (context, {avatarId, ...member}) => ({
  ...member,
  avatarUrl: imageUrl(context, avatarId),
});

/** Runs a query that selects `memberColumns`, and returns Members. */
export const selectMembers = async (context, query) =>
  (await context.db.rows(query)).map(row => toMember(context, row));

/** Whether either has blocked the other. Each is an id or an SQL expression. */
export const blockBetween = (one, other) => sql`exists (
  select from blocks
  where (blocker_id = ${one} and blocked_id = ${other})
     or (blocker_id = ${other} and blocked_id = ${one}))`;
