import {sql} from 'kysely';
import {readCursor, toPage} from '../../platform/paging.js';
import {memberColumns, selectMembers} from '../members/index.js';
import {listVotedProductIds} from '../votes/index.js';

// `owner` is the column of the member whose list it is, `listed` that of those in it.
const LISTS = {
  followers: {table: 'follows', owner: 'r.maker_id', listed: 'r.follower_id'},
  following: {table: 'follows', owner: 'r.follower_id', listed: 'r.maker_id'},
  blocked: {table: 'blocks', owner: 'r.blocker_id', listed: 'r.blocked_id'},
};

const fromList = ({table, owner, listed}, memberId) => sql`
  from ${sql.table(table)} r join members m on m.id = ${sql.ref(listed)}
  where ${sql.ref(owner)} = ${memberId} and not m.suspended`;

/** A page of a member's `followers`, `following` or `blocked`, latest first. */
export const listRelated = async (context, memberId, kind, {cursor, limit}) => {
  const after = readCursor(cursor, ['time', 'id']);
  const listed = sql.ref(LISTS[kind].listed);
  const members = await selectMembers(
    context,
    sql`
      select ${memberColumns}, r.created_at as since ${fromList(LISTS[kind], memberId)}
        ${after ? sql`and (r.created_at, ${listed}) < (${after[0]}, ${after[1]})` : sql``}
      order by r.created_at desc, ${listed} desc limit ${limit + 1}`,
  );
  return toPage(members, limit, member => [member.since, member.id]);
};

/** All that makes public replies look different to one member. */
export const readRelations = async (context, memberId) => {
  const [votedProductIds, people] = await Promise.all([
    listVotedProductIds(context, memberId),
    context.db.row(sql`
      select
        to_json(array(select m.id ${fromList(LISTS.following, memberId)})) as following_ids,
        to_json(array(select m.id ${fromList(LISTS.blocked, memberId)})) as blocked_ids`),
  ]);
  return {votedProductIds, ...people};
};

export const readRelationTo = ({db}, memberId, otherId) =>
  db.row(sql`
    select exists (
      select from follows where follower_id = ${otherId} and maker_id = ${memberId}
    ) as follows_you`);
