import {addHours} from 'date-fns/addHours';
import {differenceInHours} from 'date-fns/differenceInHours';
import {sql} from 'kysely';
import {startOfDay} from '../../../domain/days.js';
import {
  dayRank,
  fromProductsAbove,
  isPublic,
  productNotFound,
} from '../products/index.js';

const HOURS_IN_DAY = 24;

/**
 * The live figures of those products that are public. `votesBehind` is the gap
 * to the next rank, and null in first place.
 */
export const readStandings = (context, productIds) =>
  context.db.rows(sql`
    select p.id as product_id, p.launch_day, p.vote_count, p.version, ${dayRank} as rank,
      (select min(r.vote_count) - p.vote_count ${fromProductsAbove}) as votes_behind,
      (select count(*) from votes v
        where v.product_id = p.id and v.created_at > ${addHours(context.clock.now(), -1)}
      ) as votes_last_hour
    from products p where p.id = any(${productIds}) and ${isPublic(context)}`);

/** A product's standing, with its votes in each hour of its launch day so far. */
export const readLaunchFigures = async (context, productId) => {
  const [standing] = await readStandings(context, [productId]);
  if (!standing) {
    throw productNotFound();
  }
  const start = startOfDay(standing.launchDay);
  const hours = await context.db.rows(sql`
    select extract(hour from created_at)::integer as hour, count(*) as votes
    from votes
    where product_id = ${productId}
      and created_at >= ${start} and created_at < ${addHours(start, HOURS_IN_DAY)}
    group by 1`);
  const votesIn = new Map(hours.map(({hour, votes}) => [hour, votes]));
  const hoursBegun = differenceInHours(context.clock.now(), start) + 1;
  const votesByHour = Array.from(
    {length: Math.min(hoursBegun, HOURS_IN_DAY)},
    (_, hour) => votesIn.get(hour) ?? 0,
  );
  return {...standing, votesByHour};
};
