import {sql} from 'kysely';
import {dayOf} from '../../../domain/days.js';
import {signedOut} from '../../platform/errors.js';
import {isPublic} from '../products/index.js';
import {pageOfLaunches} from './launches.js';

/**
 * Up to this many makers, looking up the launches of each is quickest. Past it,
 * walking back through all launches fills a page sooner.
 */
export const FEW_MAKERS = 300;

const madeByFollowed = (memberId, followingCount) => {
  const followed = sql`select maker_id from follows where follower_id = ${memberId}`;
  // `is true` keeps the planner from turning the walk into a join.
  return followingCount <= FEW_MAKERS
    ? sql`pm.member_id = any(array(${followed}))`
    : sql`(pm.member_id in (${followed})) is true`;
};

// Checked last, for the few rows that come this far.
const HAS_PUBLIC_MAKER = sql`(select not suspended from members where id = pm.member_id)`;

const launchedSince = time => {
  const day = dayOf(time);
  return ({launchDay, createdAt}) =>
    launchDay > day || (launchDay === day && createdAt > time);
};

/**
 * Launches by the makers whom a member follows. `isNew` marks those that came
 * after the last visit, or before the first one, after the member joined.
 */
export const readFeed = async (context, memberId, page) => {
  const readAt = context.clock.now();
  const reader = await context.db.row(sql`
    select m.following_count, coalesce(v.visited_at, m.created_at) as visited_at
    from members m left join feed_visits v on v.member_id = m.id
    where m.id = ${memberId}`);
  if (!reader) {
    throw signedOut();
  }
  const madeBy = sql`
    ${madeByFollowed(memberId, reader.followingCount)}
    and pm.launch_day <= ${dayOf(readAt)} and ${HAS_PUBLIC_MAKER}`;
  const {items, nextCursor} = await pageOfLaunches(
    context,
    {madeBy, shown: isPublic(context)},
    page,
  );
  const isNew = launchedSince(reader.visitedAt);
  for (const product of items) {
    product.isNew = isNew(product);
  }
  return {items, nextCursor, readAt};
};

/**
 * Notes that a member saw their feed as it was at `readAt`, so that a launch
 * which came between the reading and this note is still new next time.
 */
export const noteFeedVisit = ({db, clock}, memberId, readAt) =>
  db.rows(sql`
    insert into feed_visits (member_id, visited_at)
    select id, least(${readAt}::timestamptz, ${clock.now()}) from members
    where id = ${memberId} for key share
    on conflict (member_id) do update
    set visited_at = greatest(feed_visits.visited_at, excluded.visited_at)`);
