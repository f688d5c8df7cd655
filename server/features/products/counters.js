import {sql} from 'kysely';
import {isPublic} from './shape.js';

/** Holds products until the commit, in id order so that writers never deadlock. */
export const lockProducts = (context, ids) =>
  context.db.rows(sql`
    select p.id as product_id, p.vote_count, p.version, ${isPublic(context)} as is_public
    from products p where p.id = any(${ids}) order by p.id for no key update`);

const totalsOf = changes => sql`(
  select id, sum(amount) as amount, count(*) as steps
  from unnest(
    ${changes.map(change => change.productId)}::text[],
    ${changes.map(change => change.by)}::integer[]) as change (id, amount)
  group by id)`;

// Both take `[{productId, by}]`, in the transaction that changed the rows counted.

export const adjustVoteCounts = ({db}, changes) =>
  db.rows(sql`
    update products p
    set vote_count = p.vote_count + total.amount, version = p.version + total.steps
    from ${totalsOf(changes)} total where p.id = total.id
    returning p.id as product_id, p.launch_day, p.vote_count, p.version`);

export const adjustCommentCounts = ({db}, changes) =>
  db.rows(sql`
    update products p set comment_count = p.comment_count + total.amount
    from ${totalsOf(changes)} total where p.id = total.id`);
