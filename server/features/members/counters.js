import {sql} from 'kysely';

/** Holds members until the commit, in id order so that writers never deadlock. */
export const lockMembers = async ({db}, ids) => {
  const members = await db.rows(sql`
    select id, suspended, follower_count, version from members
    where id = any(${ids}) order by id for no key update`);
  return new Map(members.map(member => [member.id, member]));
};

const listFollowsOf = ({db}, memberId) =>
  db.rows(sql`
    select follower_id, maker_id from follows
    where follower_id = ${memberId} or maker_id = ${memberId}`);

/**
 * Holds a member, everybody at the other end of their follows, and `alsoIds`.
 * Returns those follows, which can't change until the commit.
 */
export const lockFollowsOf = async (context, memberId, alsoIds = []) => {
  const follows = await listFollowsOf(context, memberId);
  const others = follows.map(({followerId, makerId}) =>
    followerId === memberId ? makerId : followerId,
  );
  await lockMembers(context, [memberId, ...alsoIds, ...others]);
  // One may have come or gone while we waited for the locks.
  return listFollowsOf(context, memberId);
};

/**
 * Moves the counts at both ends of `follows` by `by`, in the transaction that
 * changed those rows. A suspended member counts for nobody.
 */
export const adjustFollowCounts = ({db}, follows, by) =>
  db.rows(sql`
    with follow as (
      select * from unnest(
        ${follows.map(follow => follow.followerId)}::text[],
        ${follows.map(follow => follow.makerId)}::text[]) as given (follower_id, maker_id)
    ), total as (
      select side.id, sum(followers) as followers, sum(following) as following
      from follow
      cross join lateral (values (maker_id, follower_id, 1, 0), (follower_id, maker_id, 0, 1))
        as side (id, other_id, followers, following)
      join members other on other.id = side.other_id and not other.suspended
      group by side.id
    )
    update members m set
      follower_count = m.follower_count + ${by} * total.followers,
      following_count = m.following_count + ${by} * total.following,
      version = m.version + 1
    from total where m.id = total.id
    returning m.id, m.follower_count, m.version`);
