import {sql} from 'kysely';
import {readCursor, toPage} from '../../platform/paging.js';
import {standsFor} from './rules.js';
import {activityColumns, toActivity} from './shape.js';

/** Counting stops here, so a long unread list costs no more than a short one. */
const MAX_UNREAD_COUNT = 100;

const END_OF_TIME = ['infinity', ''];
const START_OF_TIME = sql`timestamptz '-infinity'`;

const newestFirst = sql`order by created_at desc, id desc`;
const utcDay = time => sql`(${time} at time zone 'UTC')::date`;
const entryDay = utcDay(sql`a.created_at`);

// A span is `{memberId, since, before, most}`: a member's newest `most` entries
// that are later than a time and earlier than a sort key.

const isWithin = ({since, before: [time, id]}) =>
  sql`a.created_at > ${since} and (a.created_at, a.id) < (${time}::timestamptz, ${id})`;

// Values that the planner can't see give one plan, which is then kept.
const unseen = (value, type) => sql`(select ${value}::${sql.raw(type)})`;

const limitOf = ({most}) => sql`limit ${unseen(most, 'integer')}`;

const entries = (span, condition = sql`true`) => sql`
  select a.* from activity a
  where ${standsFor(span.memberId)} and ${condition} and ${isWithin(span)}
  ${newestFirst} ${limitOf(span)}`;

// Hops along the index from one product and day to the next, so a group costs
// one step however many upvotes it holds. It stops only at the end of a day.
const latestUpvotes = span => sql`
  with recursive hop (entry, day, product_id, found) as (
    select null::activity, ${utcDay(sql`${span.before[0]}::timestamptz`)} + 1, ''::id, 0
    union all
    select next.* from hop, lateral (
      select a, ${entryDay} as day, a.product_id, hop.found + (${isWithin(span)})::integer
      from activity a
      where ${standsFor(span.memberId)} and a.type = 'upvote'
        and (${entryDay}, a.product_id) < (hop.day, hop.product_id)
        and ${entryDay} >= ${utcDay(span.since)}
      order by ${entryDay} desc, a.product_id desc, a.created_at desc, a.id desc limit 1) next
    where hop.found < ${span.most} or next.day = hop.day
  )
  select a.* from hop, lateral (select (entry).*) a where ${isWithin(span)}`;

const groups = span => sql`
  (${entries(span, sql`a.type <> 'upvote'`)}) union all (${latestUpvotes(span)})`;

const groupSize = memberId => sql`
  case when latest.type = 'upvote' then (
    select count(*) from activity a
    where ${standsFor(memberId)} and a.type = 'upvote'
      and ${entryDay} = ${utcDay(sql`latest.created_at`)} and a.product_id = latest.product_id)
  else 1 end`;

const listWith = (select, size) => async (context, readerId, page) => {
  const memberId = unseen(readerId, 'text');
  const [time, id] = readCursor(page.cursor, ['time', 'id']) ?? END_OF_TIME;
  const before = [unseen(time, 'timestamptz'), id];
  const readUntil = sql`coalesce(
    (select read_until from activity_reads where member_id = ${memberId}), ${START_OF_TIME})`;
  const shown = {memberId, since: START_OF_TIME, before, most: page.limit + 1};
  const unread = {
    memberId,
    since: readUntil,
    before: END_OF_TIME.map(sql.lit),
    most: MAX_UNREAD_COUNT,
  };
  const rows = await context.db.rows(sql`
    select entry.*, ${size(memberId)} as count, latest.created_at <= ${readUntil} as read, unread_count
    from (
      select count(*) as unread_count from (select from (${select(unread)}) a ${limitOf(unread)}) a
    ) unread
    left join (select * from (${select(shown)}) a ${newestFirst} ${limitOf(shown)}) latest on true,
      lateral (select ${activityColumns} from (select latest.*) a) entry
    order by latest.created_at desc, latest.id desc`);
  const items = rows.filter(row => row.id).map(row => toActivity(context, row));
  return {
    ...toPage(items, page.limit, item => [item.createdAt, item.id]),
    unreadCount: rows[0].unreadCount,
  };
};

/** A member's Activity, newest first, with one item for each event. */
export const listActivity = listWith(entries, () => sql`1`);

/** The same, with a product's upvotes of one UTC day folded into the latest. */
export const listActivityGroups = listWith(groups, groupSize);

/** Marks as read all entries, or only those up to the one called `untilId`. */
export const markActivityRead = ({db}, memberId, untilId) =>
  db.rows(sql`
    insert into activity_reads (member_id, read_until)
    select recipient_id, created_at from activity
    where recipient_id = ${memberId} ${untilId ? sql`and id = ${untilId}` : sql``}
    ${newestFirst} limit 1
    on conflict (member_id) do update
      set read_until = greatest(activity_reads.read_until, excluded.read_until)`);
