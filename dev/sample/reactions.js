import {millisecondsInDay} from 'date-fns/constants';
import {sql} from 'kysely';
import {startOfDay} from '../../domain/days.js';
import {MEMBER} from '../testLogins.js';
import {randomFor} from './random.js';
import {planThreads} from './threads.js';
import {memberIdOf} from './world.js';

const DAYS_OF_LATE_VOTES = 6;
const DAYS_OF_TEST_MEMBERS_VOTES = 30;

// Today's board has most of its votes early, so that it is never bare.
const shareOfVotesBy = daysOpen => Math.min(0.4 + 0.6 * Math.sqrt(daysOpen), 1);

const planVotes = (world, launch, now) => {
  const {id: productId, launchDay, place} = launch;
  const random = randomFor('votes', productId);
  const start = startOfDay(launchDay);
  const daysOpen = (now - start) / millisecondsInDay;
  const isFeatured = place === undefined;
  const count = Math.round(
    launch.votes * (isFeatured ? 1 : shareOfVotesBy(daysOpen)),
  );
  const voters = random
    .distinctBelow(world.membersBy(start), count)
    .map(memberIdOf);
  // The leaders and all of today are left for whoever tries the demo to upvote.
  if (
    daysOpen > 1 &&
    daysOpen < DAYS_OF_TEST_MEMBERS_VOTES &&
    place > 1 &&
    random.chance(0.08)
  ) {
    voters.push(MEMBER.id);
  }
  return voters.map(memberId => {
    const days = Math.min(
      random.chance(0.9) ? 1 : DAYS_OF_LATE_VOTES,
      daysOpen,
    );
    // Voting picks up as the day goes on.
    const elapsed = days * millisecondsInDay * random.fraction() ** 0.7;
    return {memberId, productId, createdAt: new Date(Number(start) + elapsed)};
  });
};

export const readFirstNames = async ({db}) => {
  const members = await db.rows(
    sql`select id, split_part(display_name, ' ', 1) as name from members`,
  );
  return new Map(members.map(({id, name}) => [id, name]));
};

/** The `{votes, comments}` that `launches` have drawn by `now`. */
export const planReactions = (world, launches, {firstNames, now}) => {
  const open = launches.filter(({launchDay}) => startOfDay(launchDay) <= now);
  const votes = open.map(launch => planVotes(world, launch, now));
  return {
    votes: votes.flat(),
    comments: open.flatMap((launch, index) =>
      planThreads(launch, votes[index], {firstNames, now}),
    ),
  };
};

/** Writes the rows, and moves each product's counters by those really written. */
export const storeReactions = ({db}, {votes = [], comments = []}) =>
  db.rows(sql`
    with vote as (
      insert into votes (member_id, product_id, created_at)
      select member_id, product_id, to_timestamp(seconds) from unnest(
        ${votes.map(vote => vote.memberId)}::text[],
        ${votes.map(vote => vote.productId)}::text[],
        ${votes.map(vote => vote.createdAt / 1000)}::float8[]) as given (member_id, product_id, seconds)
      on conflict do nothing returning product_id
    ), comment as (
      insert into comments (id, product_id, parent_id, author_id, body, created_at, is_public)
      select *, (select not suspended from members m where m.id = "authorId")
      from json_to_recordset(${JSON.stringify(comments)}) as given (
        id text, "productId" text, "parentId" text, "authorId" text, body text, "createdAt" timestamptz)
      returning product_id, is_public
    ), total as (
      select product_id, sum(votes) as votes, sum(comments) as comments from (
        select product_id, 1 as votes, 0 as comments from vote
        union all select product_id, 0, 1 from comment where is_public) added
      group by product_id
    )
    update products p set
      vote_count = p.vote_count - p.carried_votes + total.votes, carried_votes = 0,
      version = p.version + total.votes, comment_count = p.comment_count + total.comments
    from total where p.id = total.product_id`);
