import {sql} from 'kysely';
import {blockBetween} from '../members/index.js';
import {isSwitchedOn, UPVOTE_PAUSE} from './rules.js';
import {sendPushes} from './sender.js';

// All of this runs in the transaction of its cause, which has locked the
// product, or for a follow both members.

const crossesBlock = blockBetween(sql`a.recipient_id`, sql`a.actor_id`);

// What a push is about, as the outbox's activity_id and product_id.
const BY_ENTRY = sql`a.id, null`;
const BY_PRODUCT = sql`null, a.product_id`;

/**
 * Writes Activity and fills the outbox in one statement. `events` selects
 * recipient, actor, type, product, comment, is_reply and the push's time.
 */
const record = async (context, now, events, pushSubject) => {
  const due = await context.db.rows(sql`
    with written as (
      insert into activity (
        recipient_id, actor_id, type, product_id, comment_id, is_reply, push_at, created_at)
      select a.*, ${now} from (${events}) a (recipient_id, actor_id)
      where a.recipient_id <> a.actor_id and not ${crossesBlock}
        and (select not imported from members where id = a.recipient_id)
      on conflict on constraint activity_once do update set withdrawn = false
      returning id, recipient_id, type, product_id, push_at, xmax = 0 as is_first_time
    ), wanted as (
      select distinct d.member_id, d.session_id, a.push_at, subject.*
      from written a join devices d on d.member_id = a.recipient_id,
        lateral (select ${pushSubject}) subject (activity_id, product_id)
      where a.is_first_time and ${isSwitchedOn}
    ), queued as (
      insert into pushes (session_id, activity_id, product_id, due_at, sent_at)
      select session_id, activity_id, product_id, push_at,
        case when push_at <= ${now} then push_at end
      from wanted
      -- A locked device is being signed out.
      where exists (
        select from devices where session_id = wanted.session_id for key share skip locked)
      on conflict do nothing
    )
    select member_id from wanted where push_at <= ${now}`);
  sendPushes(context, due);
};

const givenVotes = votes => sql`
  unnest(
    ${votes.map(vote => vote.productId)}::text[],
    ${votes.map(vote => vote.memberId)}::text[]) as v (product_id, member_id)`;

// The push that is waiting, or else the earliest time for a new one. The upper
// bound passes over pushes from before the clock was set back.
const nextUpvotePush = now => sql`
  greatest(${now}::timestamptz, (
    select case when due_at > ${now} then due_at
      else coalesce(sent_at, due_at) + ${UPVOTE_PAUSE} end
    from pushes
    where product_id = v.product_id and due_at <= ${now}::timestamptz + 2 * ${UPVOTE_PAUSE}
    order by due_at desc limit 1))`;

/** Tells each product's makers of new votes, `[{productId, memberId}]`. */
export const recordUpvotes = (context, votes) => {
  const now = context.clock.now();
  const events = sql`
    select unnest((select maker_ids from products where id = v.product_id)), v.member_id,
      'upvote', v.product_id, null, false, ${nextUpvotePush(now)}
    from ${givenVotes(votes)}`;
  return record(context, now, events, BY_PRODUCT);
};

export const withdrawUpvotes = ({db}, votes) =>
  db.rows(sql`
    update activity a set withdrawn = true from ${givenVotes(votes)}
    where a.actor_id = v.member_id and a.product_id = v.product_id and a.comment_id is null`);

export const recordFollow = (context, {followerId, makerId}) => {
  const now = context.clock.now();
  const events = sql`
    select ${makerId}::text, ${followerId}::text, 'follow', null, null, false, ${now}::timestamptz`;
  return record(context, now, events, BY_ENTRY);
};

export const withdrawFollow = ({db}, {followerId, makerId}) =>
  db.rows(sql`
    update activity set withdrawn = true
    where actor_id = ${followerId} and product_id is null and comment_id is null
      and recipient_id = ${makerId}`);

/** Tells the product's makers and the members answered, each of them once. */
export const recordComment = (context, comment) => {
  const {id, productId, authorId, answeredIds, createdAt} = comment;
  const events = sql`
    select distinct recipient_id, ${authorId}::text, 'comment', p.id, ${id}::text,
      recipient_id = any(${answeredIds}), ${createdAt}::timestamptz
    from products p, unnest(p.maker_ids || ${answeredIds}::text[]) as recipient_id
    where p.id = ${productId}`;
  return record(context, createdAt, events, BY_ENTRY);
};

/**
 * Withdraws the Activity of comments that are no longer public, and brings back
 * that of those which are again.
 */
export const matchActivityToComments = ({db}, commentIds) =>
  db.rows(sql`
    update activity a set withdrawn = not c.is_public from comments c
    where c.id = any(${commentIds})
      and a.actor_id = c.author_id and a.product_id = c.product_id and a.comment_id = c.id`);
