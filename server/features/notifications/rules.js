import {sql} from 'kysely';

// Every fragment here speaks of `activity a`.

export const ACTIVITY_TYPES = ['upvote', 'comment', 'follow'];

/** The least time between two pushes about one product's upvotes. */
export const UPVOTE_PAUSE = sql`interval '10 minutes'`;

/**
 * The one definition of a member's entries that may be listed, counted or
 * pushed. Their blocks are read once, however many entries are checked.
 */
export const standsFor = memberId => sql`
  a.recipient_id = ${memberId} and not a.withdrawn
  and a.actor_id not in (
    select blocked_id from blocks where blocker_id = ${memberId}
    union all select blocker_id from blocks where blocked_id = ${memberId})
  and not exists (select from members where id = a.actor_id and suspended)
  and not exists (select from products where id = a.product_id and hidden)`;

export const isSwitchedOn = sql`(
  select case a.type
    when 'upvote' then notify_upvotes when 'comment' then notify_comments else notify_follows end
  from members where id = a.recipient_id)`;
