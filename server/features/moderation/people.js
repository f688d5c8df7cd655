import {sql} from 'kysely';
import {PAGE_SIZE, readCursor, toPage} from '../../platform/paging.js';
import {
  findMemberByHandle,
  memberColumns,
  selectMembers,
} from '../members/index.js';
import {readTargets} from '../reports/index.js';

const recordColumns = sql`
  ${memberColumns}, m.website_url, m.imported, m.suspended, m.moderator, m.created_at,
  (select count(*) from votes where member_id = m.id) as vote_count,
  (select count(*) from comments where author_id = m.id) as comment_count`;

/** Members by id, suspended ones too. */
export const readPeople = async (context, ids) => {
  const members = await selectMembers(
    context,
    sql`select ${memberColumns}, m.suspended from members m where m.id = any(${ids})`,
  );
  return new Map(members.map(member => [member.id, member]));
};

/** Gives each `{targetType, targetId}` its `target`, with that one's `authors`. */
export const withTargets = async (context, rows) => {
  const targets = await readTargets(context, rows);
  const people = await readPeople(
    context,
    targets.flatMap(target => target?.authorIds ?? []),
  );
  const withAuthors = target => ({
    ...target,
    authors: target.authorIds.flatMap(id => people.get(id) ?? []),
  });
  return rows.map((row, index) => ({
    ...row,
    target: targets[index] && withAuthors(targets[index]),
  }));
};

/** A member's standing, age and activity, by their handle as typed. */
export const findMemberRecord = async (context, handle) => {
  const member = await findMemberByHandle(context, handle);
  const [record] = await selectMembers(
    context,
    sql`select ${recordColumns} from members m where m.id = ${member?.id}`,
  );
  return record;
};

export const listSuspended = async (context, {cursor, limit = PAGE_SIZE}) => {
  const [afterHandle = ''] = readCursor(cursor, ['id']) ?? [];
  const members = await selectMembers(
    context,
    sql`
      select ${recordColumns} from members m
      where m.suspended and m.handle > ${afterHandle} order by m.handle limit ${limit + 1}`,
  );
  return toPage(members, limit, member => [member.handle]);
};

/** A product's voters in order. A ring shows as young accounts with few votes. */
export const listVoters = async (context, productId, page) => {
  const {cursor, limit = PAGE_SIZE} = page;
  const after = readCursor(cursor, ['time', 'id']) ?? ['-infinity', ''];
  const voters = await selectMembers(
    context,
    sql`
      select ${recordColumns}, v.created_at as voted_at
      from votes v join members m on m.id = v.member_id
      where v.product_id = ${productId} and (v.created_at, v.member_id) > (${after[0]}, ${after[1]})
      order by v.created_at, v.member_id limit ${limit + 1}`,
  );
  return toPage(voters, limit, voter => [voter.votedAt, voter.id]);
};
