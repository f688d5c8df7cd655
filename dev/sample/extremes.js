import {sql} from 'kysely';
import {shiftDay, startOfDay} from '../../domain/days.js';
import {storeActivity} from './activity.js';
import {planFollowers, storeFollows} from './follows.js';
import {fillIn, inventProduct} from './ideas.js';
import {planLaunch, storeLaunches} from './launches.js';
import {storeMembers} from './people.js';
import {idFor, randomFor} from './random.js';
import {planReactions, storeReactions} from './reactions.js';
import {SMALL_TALK} from './words/talk.js';
import {memberIdOf, OPENING} from './world.js';

/** The ids of the large sample's worst cases, for the benchmark. */
export const EXTREMES = {
  /** Has 50,000 followers and over 100,000 Activity entries. */
  famousMakerId: idFor('famous maker'),
  /** Follows 2,000 makers. */
  keenFollowerId: idFor('keen follower'),
  /** Has cast 20,000 votes. */
  keenVoterId: idFor('keen voter'),
  /** Has 5,000 top-level comments. */
  busyProductId: idFor('busy product'),
  /** Has 5,000 comments, of which 2,000 answer its newest, `debatedCommentId`. */
  debatedProductId: idFor('debated product'),
  debatedCommentId: idFor('debated comment'),
};

const MEMBERS = [
  {
    id: EXTREMES.famousMakerId,
    handle: 'famous-maker',
    displayName: 'Vera Famosa',
  },
  {
    id: EXTREMES.keenFollowerId,
    handle: 'keen-follower',
    displayName: 'Felix Folger',
  },
  {id: EXTREMES.keenVoterId, handle: 'keen-voter', displayName: 'Uma Urna'},
].map(member => ({...member, bio: '', createdAt: OPENING}));

const planFamousLaunches = world =>
  Array.from({length: 45}, (_, index) => {
    const id = [EXTREMES.busyProductId, EXTREMES.debatedProductId][index];
    return planLaunch(world, shiftDay(world.madeOn, -10 - index * 40), {
      ...inventProduct(index, {isRecent: true}),
      ...(id && {id}),
      makerIds: [EXTREMES.famousMakerId],
      votes: 1000,
    });
  });

const planRemarks = (world, launch, {count, from, until, parentId}) => {
  const random = randomFor('remarks', launch.id, parentId);
  return Array.from({length: count}, (_, index) => ({
    id: idFor('remark', launch.id, parentId, index),
    productId: launch.id,
    parentId,
    authorId: memberIdOf(random.below(world.membersBy(from))),
    body: fillIn(random.pick(SMALL_TALK)[0], {...launch, maker: 'Vera'}),
    createdAt: random.time(from, until),
  }));
};

const planCrowdedThreads = (world, [busy, debated], now) => {
  const dayOf = ({launchDay}) => ({
    from: startOfDay(launchDay),
    until: startOfDay(shiftDay(launchDay, 1)),
  });
  const opener = {
    id: EXTREMES.debatedCommentId,
    productId: debated.id,
    authorId: EXTREMES.famousMakerId,
    body: 'What a day. Tell me what you thought of it!',
    createdAt: dayOf(debated).until,
  };
  return [
    ...planRemarks(world, busy, {count: 5000, ...dayOf(busy)}),
    ...planRemarks(world, debated, {count: 2999, ...dayOf(debated)}),
    opener,
    ...planRemarks(world, debated, {
      count: 2000,
      from: opener.createdAt,
      until: now,
      parentId: opener.id,
    }),
  ];
};

const planKeenVotes = async ({db, clock}) => {
  const random = randomFor('keen votes');
  const products = await db.rows(sql`
    select id, launch_day from products where launch_day < ${clock.today()}
    order by id limit 20000`);
  return products.map(({id, launchDay}) => ({
    memberId: EXTREMES.keenVoterId,
    productId: id,
    createdAt: random.time(
      startOfDay(launchDay),
      startOfDay(shiftDay(launchDay, 1)),
    ),
  }));
};

const planKeenFollows = async ({db, clock}) => {
  const random = randomFor('keen follows');
  const makers = await db.rows(sql`
    select id, created_at from members
    where id in (select member_id from product_makers) and id <> ${EXTREMES.famousMakerId}
    order by id limit 2000`);
  return makers.map(({id, createdAt}) => ({
    followerId: EXTREMES.keenFollowerId,
    makerId: id,
    createdAt: random.time(createdAt, clock.now()),
  }));
};

export const addExtremes = async (context, world, {firstNames, now}) => {
  const launches = planFamousLaunches(world);
  await storeMembers(context, MEMBERS);
  await storeLaunches(context, launches);
  await storeReactions(context, {
    votes: [
      ...planReactions(world, launches, {firstNames, now}).votes,
      ...(await planKeenVotes(context)),
    ],
    comments: planCrowdedThreads(world, launches, now),
  });
  await storeActivity(
    context,
    launches.map(launch => launch.id),
  );
  const follows = [
    ...planFollowers(world, EXTREMES.famousMakerId, {count: 50_000, now}),
    ...(await planKeenFollows(context)),
  ];
  await storeFollows(context, follows, OPENING);
};
