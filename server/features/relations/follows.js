import {sql} from 'kysely';
import {forbidden, invalid} from '../../platform/errors.js';
import {inTransaction} from '../../platform/transaction.js';
import {
  adjustFollowCounts,
  blockBetween,
  lockFollowsOf,
} from '../members/index.js';
import {recordFollow, withdrawFollow} from '../notifications/index.js';
import {lockPair} from './pair.js';

// `startFollow` and `endFollow` need both members locked, and return the counts that moved.

const startFollow = async (context, {followerId, makerId}) => {
  const {db, clock} = context;
  const {blocked} = await db.row(
    sql`select ${blockBetween(followerId, makerId)} as blocked`,
  );
  if (blocked) {
    // The same words for both sides, so they don't tell who blocked whom.
    throw forbidden("You can't follow this member.");
  }
  const follow = await db.row(sql`
    insert into follows (follower_id, maker_id, created_at)
    values (${followerId}, ${makerId}, ${clock.now()})
    on conflict do nothing returning follower_id, maker_id`);
  if (!follow) {
    return [];
  }
  await recordFollow(context, follow);
  return adjustFollowCounts(context, [follow], 1);
};

export const endFollow = async (context, {followerId, makerId}) => {
  const follow = await context.db.row(sql`
    delete from follows where follower_id = ${followerId} and maker_id = ${makerId}
    returning follower_id, maker_id`);
  if (!follow) {
    return [];
  }
  await withdrawFollow(context, follow);
  return adjustFollowCounts(context, [follow], -1);
};

/** Makes it so that one member follows another, or doesn't. */
export const setFollowing = (context, {followerId, makerId, following}) =>
  inTransaction(context, async context => {
    if (followerId === makerId) {
      throw invalid("You can't follow yourself.");
    }
    const maker = await lockPair(context, followerId, makerId);
    const change = following ? startFollow : endFollow;
    const moved = await change(context, {followerId, makerId});
    const {followerCount, version} =
      moved.find(member => member.id === makerId) ?? maker;
    return {following, followerCount, version};
  });

const deleteFollowsOf = async (context, memberId) => {
  const follows = await context.db.rows(sql`
    delete from follows where follower_id = ${memberId} or maker_id = ${memberId}
    returning follower_id, maker_id`);
  await adjustFollowCounts(context, follows, -1);
};

/** For a member about to be erased, whose blocks and Activity go with them. */
export const removeRelationsOf = (context, memberId) =>
  inTransaction(context, async context => {
    await lockFollowsOf(context, memberId);
    await deleteFollowsOf(context, memberId);
  });

/**
 * Quietly turns one profile's followers into another's, but for the heir
 * themselves and those across a block. Returns how many the heir gained.
 */
export const moveFollowers = (context, {fromId, toId}) =>
  inTransaction(context, async context => {
    await lockFollowsOf(context, fromId, [toId]);
    const gained = await context.db.rows(sql`
      insert into follows (follower_id, maker_id, created_at)
      select f.follower_id, heir.id, f.created_at
      from follows f join members heir on heir.id = ${toId}
      where f.maker_id = ${fromId} and f.follower_id <> heir.id
        and not ${blockBetween(sql`f.follower_id`, sql`heir.id`)}
      on conflict do nothing returning follower_id, maker_id`);
    await adjustFollowCounts(context, gained, 1);
    await deleteFollowsOf(context, fromId);
    return gained.length;
  });
