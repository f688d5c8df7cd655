import {sql} from 'kysely';
import {blockBetween} from '../members/index.js';

// Every fragment here speaks of `activity a`.

export const ACTIVITY_TYPES = ['upvote', 'comment', 'follow'];

/** The least time between two pushes about one product's upvotes. */
export const UPVOTE_PAUSE = sql`interval '10 minutes'`;

export const crossesBlock = blockBetween(sql`a.recipient_id`, sql`a.actor_id`);

/** The one definition of an entry that may be listed, counted or pushed. */
export const stands = sql`
  not a.withdrawn and not ${crossesBlock}
  and not exists (select from members where id = a.actor_id and suspended)
  and not exists (select from products where id = a.product_id and hidden)`;

export const isSwitchedOn = sql`(
  select case a.type
    when 'upvote' then notify_upvotes when 'comment' then notify_comments else notify_follows end
  from members where id = a.recipient_id)`;
