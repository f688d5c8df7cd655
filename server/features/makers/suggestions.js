import {sql} from 'kysely';
import {firstDayOfPeriod, startOfDay} from '../../../domain/days.js';
import {blockBetween, memberColumns, selectMembers} from '../members/index.js';
import {isPublic} from '../products/index.js';
import {lookUpProduct} from './launches.js';

const CANDIDATES = 200;
const SUGGESTIONS = 5;

// An archive's votes have no time of their own, so they count on the launch day.
const rankMakers = context => {
  const firstDay = firstDayOfPeriod('month', context.clock.today());
  const entry = {key: `recentMakers ${firstDay}`, until: 'products:changed'};
  return context.cache.read(entry, () =>
    context.db.rows(sql`
      select pm.member_id, sum(received.votes)::integer as votes
      from (
        select product_id, count(*) as votes from votes
        where created_at >= ${startOfDay(firstDay)} group by product_id
        union all
        select p.id, p.carried_votes from products p
        where p.launch_day >= ${firstDay} and p.carried_votes > 0 and ${isPublic(context)}
      ) received
      ${lookUpProduct(sql`received.product_id`)}
      cross join unnest(p.maker_ids) as pm (member_id)
      where ${isPublic(context)}
      group by pm.member_id order by votes desc, pm.member_id
      limit ${sql.lit(CANDIDATES)}`),
  );
};

/** Makers whom a member could follow, by upvotes received in the last 30 days. */
export const suggestMakers = async (context, memberId) => {
  const ranked = await rankMakers(context);
  return selectMembers(
    context,
    sql`
      select ${memberColumns}, ranked.votes as recent_upvotes
      from unnest(
        ${ranked.map(maker => maker.memberId)}::text[],
        ${ranked.map(maker => maker.votes)}::integer[]) as ranked (id, votes)
      join members m on m.id = ranked.id
      where m.id <> ${memberId} and not m.suspended and not ${blockBetween(sql`m.id`, memberId)}
        and not exists (select from follows where follower_id = ${memberId} and maker_id = m.id)
      order by ranked.votes desc, m.id limit ${sql.lit(SUGGESTIONS)}`,
  );
};
