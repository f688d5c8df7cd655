import {subDays} from 'date-fns/subDays';
import {sql} from 'kysely';
import {readCursor, toPage} from '../../platform/paging.js';
import {isSwitchedOn, standsFor, UPVOTE_PAUSE} from './rules.js';
import {sendPushes} from './sender.js';
import {activityColumns, toActivity} from './shape.js';
import {wordPush} from './wording.js';

const SEND_EVERY_SECONDS = 5;
const PRUNE_EVERY_SECONDS = 60 * 60;
const KEPT_DAYS = 7;

/** Makes the viewer's session a device that pushes are queued for. */
export const registerDevice = ({db, clock}, {sessionId}, {token, platform}) =>
  db.rows(sql`
    insert into devices (session_id, member_id, token, platform, updated_at)
    select id, member_id, ${token}, ${platform}, ${clock.now()}
    from sessions where id = ${sessionId} for key share
    on conflict (session_id) do update
      set token = excluded.token, platform = excluded.platform, updated_at = excluded.updated_at`);

/** Follows `select …`: the entries `a` that `push` may still speak of. */
const fromEntriesOfPush = memberId => sql`
  from activity a
  where ${standsFor(memberId)} and ${isSwitchedOn} and a.push_at = push.due_at
    and a.created_at between push.due_at - 2 * ${UPVOTE_PAUSE} and push.due_at
    and (a.id = push.activity_id or (a.type = 'upvote' and a.product_id = push.product_id))`;

/**
 * The pushes that wait for the viewer's device, oldest first. They are checked
 * and worded only now, and one with nothing left to say is dropped for good.
 */
export const collectPushes = async (context, viewer, {cursor, limit}) => {
  const [time, id] = readCursor(cursor, ['time', 'id']) ?? ['-infinity', ''];
  const rows = await context.db.rows(sql`
    with waiting as (
      select push.id as push_id, push.due_at, latest.* from pushes push
      left join lateral (
        select a.*, count(*) over () ${fromEntriesOfPush(viewer.memberId)}
        order by a.created_at desc limit 1) latest on true
      where push.session_id = ${viewer.sessionId} and not push.settled
        and push.due_at <= ${context.clock.now()}
        and (push.due_at, push.id) > (${time}::timestamptz, ${id})
    ), lapsed as (
      update pushes set settled = true
      where id = any(array(select push_id from waiting where id is null))
    )
    select a.push_id, a.due_at, a.count, ${activityColumns} from waiting a
    where a.id is not null order by a.due_at, a.push_id limit ${limit + 1}`);
  const page = toPage(rows, limit, row => [row.dueAt, row.pushId]);
  return {
    ...page,
    items: page.items.map(row => ({
      id: row.pushId,
      type: row.type,
      ...wordPush(toActivity(context, row)),
    })),
  };
};

export const acknowledgePushes = ({db}, {sessionId}, ids) =>
  db.rows(sql`
    update pushes set settled = true where session_id = ${sessionId} and id = any(${ids})`);

const sendDuePushes = async context => {
  const now = context.clock.now();
  const due = await context.db.rows(sql`
    update pushes set sent_at = ${now} where sent_at is null and due_at <= ${now}
    returning (select member_id from devices where session_id = pushes.session_id)`);
  sendPushes(context, due);
};

const pruneOutbox = ({db, clock}) =>
  db.rows(
    sql`delete from pushes where due_at < ${subDays(clock.now(), KEPT_DAYS)}`,
  );

export const start = context => {
  const {jobs} = context;
  jobs.every(SEND_EVERY_SECONDS, 'send pushes', () => sendDuePushes(context));
  jobs.every(PRUNE_EVERY_SECONDS, 'prune pushes', () => pruneOutbox(context));
};
