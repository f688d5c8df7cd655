import {sql} from 'kysely';
import {signedOut} from '../../platform/errors.js';
import {inTransaction} from '../../platform/transaction.js';
import {recordUpvotes, withdrawUpvotes} from '../notifications/index.js';
import {
  adjustVoteCounts,
  lockProducts,
  productNotFound,
} from '../products/index.js';

const column = (rows, name) => rows.map(row => row[name]);

/** Moves counters and Activity for vote rows that really came or went. */
const settle = async (context, changes) => {
  if (changes.length === 0) {
    return [];
  }
  const counts = await adjustVoteCounts(context, changes);
  const added = changes.filter(change => change.by > 0);
  const removed = changes.filter(change => change.by < 0);
  if (added.length > 0) {
    await recordUpvotes(context, added);
  }
  if (removed.length > 0) {
    await withdrawUpvotes(context, removed);
  }
  context.events.emit('votes:changed', counts);
  return counts;
};

const lockVoters = async ({db}, wishes) => {
  const voters = await db.rows(sql`
    select id from members where id = any(${column(wishes, 'memberId')})
    order by id for key share`);
  return new Set(column(voters, 'id'));
};

const writeVotes = ({db, clock}, wishes) =>
  db.rows(sql`
    with wish as (
      select * from unnest(
        ${column(wishes, 'memberId')}::text[],
        ${column(wishes, 'productId')}::text[],
        ${column(wishes, 'voted')}::boolean[]) as given (member_id, product_id, voted)
    ), added as (
      insert into votes (member_id, product_id, created_at)
      select member_id, product_id, ${clock.now()} from wish where voted
      on conflict do nothing returning member_id, product_id
    ), removed as (
      delete from votes v using wish
      where not wish.voted and v.member_id = wish.member_id and v.product_id = wish.product_id
      returning v.member_id, v.product_id
    )
    select *, 1 as by from added union all select *, -1 from removed`);

/**
 * Makes each wish `{memberId, productId, voted}` so, in one transaction. No two
 * may share member and product. Returns each one's reply, or its Refusal.
 */
export const castVotes = (context, wishes) =>
  inTransaction(context, async context => {
    const voters = await lockVoters(context, wishes);
    const products = await lockProducts(context, column(wishes, 'productId'));
    const counts = new Map(
      products.filter(row => row.isPublic).map(row => [row.productId, row]),
    );
    const changes = await writeVotes(
      context,
      wishes.filter(
        wish => voters.has(wish.memberId) && counts.has(wish.productId),
      ),
    );
    for (const count of await settle(context, changes)) {
      counts.set(count.productId, count);
    }
    return wishes.map(({memberId, productId, voted}) => {
      if (!voters.has(memberId)) {
        return signedOut();
      }
      if (!counts.has(productId)) {
        return productNotFound();
      }
      const {voteCount, version} = counts.get(productId);
      return {productId, voted, voteCount, version};
    });
  });

/** Takes back all of a member's votes, on hidden products too. Returns how many. */
export const removeVotesOf = (context, memberId) =>
  inTransaction(context, async context => {
    const {db} = context;
    // Waits for their votes in flight, and keeps new ones out.
    await db.rows(sql`select from members where id = ${memberId} for update`);
    const changes = await db.rows(sql`
      delete from votes where member_id = ${memberId}
      returning member_id, product_id, -1 as by`);
    await lockProducts(context, column(changes, 'productId'));
    await settle(context, changes);
    return changes.length;
  });
