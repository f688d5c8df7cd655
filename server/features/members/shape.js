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
};

export const memberSchema = schema.object(memberFields);

/** What `toMember` needs of `members m`, named to suit `json_agg` too. */
export const memberColumns = sql`
  m.id, m.handle, m.display_name as "displayName", m.avatar_id as "avatarId", m.bio,
  m.follower_count as "followerCount", m.following_count as "followingCount"`;

export const toMember = (context, {avatarId, ...member}) => ({
  ...member,
  avatarUrl: imageUrl(context, avatarId),
});
