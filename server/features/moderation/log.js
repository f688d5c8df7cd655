import {sql} from 'kysely';
import {newId} from '../../platform/ids.js';
import {PAGE_SIZE, readCursor, toPage} from '../../platform/paging.js';
import {readPeople, withTargets} from './people.js';

export const writeLog = ({db, clock}, entry) =>
  db.rows(sql`
    insert into moderation_log (
      id, moderator_id, action, target_type, target_id, author_ids, detail, reason, created_at)
    values (${newId()}, ${entry.moderatorId}, ${entry.action}, ${entry.targetType},
      ${entry.targetId}, ${entry.authorIds}, ${entry.detail}, ${entry.reason}, ${clock.now()})`);

/** What moderators did, latest first: everything, or to one `targetId`. */
export const listLog = async (
  context,
  {targetId, cursor, limit = PAGE_SIZE},
) => {
  const after = readCursor(cursor, ['time', 'id']) ?? ['infinity', ''];
  const rows = await context.db.rows(sql`
    select id, moderator_id, action, target_type, target_id, detail, reason, created_at
    from moderation_log
    where (created_at, id) < (${after[0]}, ${after[1]})
      ${targetId ? sql`and target_id = ${targetId}` : sql``}
    order by created_at desc, id desc limit ${limit + 1}`);
  const people = await readPeople(
    context,
    rows.map(row => row.moderatorId),
  );
  const entries = await withTargets(
    context,
    rows.map(row => ({...row, moderator: people.get(row.moderatorId) ?? null})),
  );
  return toPage(entries, limit, entry => [entry.createdAt, entry.id]);
};

/** Keeps the entries by and about a member, with nothing that could name them. */
export const eraseFromLog = ({db}, memberId) =>
  db.rows(sql`
    update moderation_log set reason = null,
      moderator_id = nullif(moderator_id, ${memberId}),
      target_id = nullif(target_id, ${memberId}),
      author_ids = array_remove(author_ids, ${memberId})
    where moderator_id = ${memberId} or author_ids @> ${[memberId]}`);
