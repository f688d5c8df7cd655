import {sql} from 'kysely';
import {
  isPublicMember,
  memberColumns,
  memberNotFound,
  selectMembers,
} from '../members/index.js';
import {dayRank, isPublic} from '../products/index.js';

/**
 * A Member, by id or `@handle`, with the figures of their public launches.
 * Today can still be lost, so only closed days count as finishes.
 */
export const readProfile = async (context, reference) => {
  const [profile] = await selectMembers(
    context,
    sql`
      select ${memberColumns}, m.website_url, m.imported, m.created_at, figures.*
      from members m cross join lateral (
        with launch as materialized (
          select p.vote_count,
            case when p.launch_day < ${context.clock.today()} then ${dayRank} end as finish
          from product_makers pm join products p on p.id = pm.product_id
          where pm.member_id = m.id and ${isPublic(context)})
        select count(*) as launch_count,
          coalesce(sum(vote_count), 0) as upvotes_received,
          count(*) filter (where finish = 1) as days_won,
          count(*) filter (where finish <= 3) as top_three_finishes
        from launch) figures
      where ${isPublicMember(reference)}`,
  );
  if (!profile) {
    throw memberNotFound();
  }
  return profile;
};
