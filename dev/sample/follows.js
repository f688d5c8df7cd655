import {subMinutes} from 'date-fns/subMinutes';
import {sql} from 'kysely';
import {adjustFollowCounts} from '../../server/features/members/index.js';
import {MAKER, MEMBER} from '../testLogins.js';
import {ADA, JUN, KNOWN_MAKERS, RIN, TEO} from './cast.js';
import {randomFor} from './random.js';
import {memberIdOf} from './world.js';

// Follower, maker, and how many minutes ago.
const KNOWN_FOLLOWS = [
  [ADA, MAKER.id, 35],
  [TEO, MAKER.id, 2500],
  [MAKER.id, TEO, 90_000],
  [MAKER.id, JUN, 900_000],
  [TEO, MEMBER.id, 50],
  [JUN, MEMBER.id, 3000],
  [MEMBER.id, RIN, 20_000],
  [MEMBER.id, JUN, 40_000],
];

/** `count` made-up members, each with a time since both they and `after` were there. */
const pickOthers = (world, {key, count, after = 0, now}) => {
  const random = randomFor('follows', key);
  const known = KNOWN_MAKERS.length;
  return random.distinctBelow(world.memberCount - known, count).map(index => ({
    id: memberIdOf(index + known),
    createdAt: random.time(world.joinedAt(Math.max(index + known, after)), now),
  }));
};

export const planFollowers = (world, makerId, options) =>
  pickOthers(world, {key: `of ${makerId}`, ...options})
    .filter(({id}) => id !== makerId)
    .map(({id, createdAt}) => ({followerId: id, makerId, createdAt}));

const planFollowing = (world, followerId, options) =>
  pickOthers(world, {key: `by ${followerId}`, ...options}).map(
    ({id, createdAt}) => ({followerId, makerId: id, createdAt}),
  );

export const planFollows = (world, now) => {
  const random = randomFor('popularity');
  const amongTheCrowd = Array.from({length: world.memberCount}, (_, number) => {
    const typical = world.mostFollowers / (number + 1) ** 0.85;
    const count = Math.round(typical * random.between(0.5, 2));
    return planFollowers(world, memberIdOf(number), {
      count,
      after: number,
      now,
    });
  });
  return [
    ...amongTheCrowd,
    planFollowers(world, MAKER.id, {count: 1282, now}),
    planFollowing(world, MAKER.id, {count: 35, now}),
    planFollowing(world, MEMBER.id, {count: 46, now}),
    KNOWN_FOLLOWS.map(([followerId, makerId, minutes]) => ({
      followerId,
      makerId,
      createdAt: subMinutes(now, minutes),
    })),
  ].flat();
};

/** Stores follows with their counts, and Activity for those since `noticedSince`. */
export const storeFollows = async (context, follows, noticedSince) => {
  await context.db.rows(sql`
    with added as (
      insert into follows (follower_id, maker_id, created_at)
      select * from json_to_recordset(${JSON.stringify(follows)})
        as given ("followerId" text, "makerId" text, "createdAt" timestamptz)
      returning *
    )
    insert into activity (recipient_id, actor_id, type, created_at)
    select maker_id, follower_id, 'follow', created_at from added
    where created_at >= ${noticedSince}`);
  await adjustFollowCounts(context, follows, 1);
};
