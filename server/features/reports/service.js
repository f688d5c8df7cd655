import {sql} from 'kysely';
import {FIELDS} from '../../../domain/fields.js';
import {invalid, notFound, repeated, signedOut} from '../../platform/errors.js';
import {readFields} from '../../platform/fields.js';
import {newId} from '../../platform/ids.js';
import {inTransaction} from '../../platform/transaction.js';
import {holdTarget} from './targets.js';

const targetNotFound = targetType =>
  notFound(`This ${targetType === 'user' ? 'profile' : targetType}`);

/** Files `{targetType, targetId, reason, note}` with a copy of the target's text. */
export const fileReport = (context, reporterId, input) =>
  inTransaction(context, async context => {
    const {db, clock} = context;
    const {targetType, targetId, reason} = input;
    const {note} = readFields({note: FIELDS.reportNote}, input);
    if (targetType === 'user' && targetId === reporterId) {
      throw invalid("You can't report yourself.");
    }
    const reporter = await db.row(
      sql`select id from members where id = ${reporterId} for key share`,
    );
    if (!reporter) {
      throw signedOut();
    }
    const target = await holdTarget(context, input);
    if (!target?.isPublic) {
      throw targetNotFound(targetType);
    }
    const report = await db.row(sql`
      insert into reports (
        id, reporter_id, target_type, target_id, author_ids, reported_text, reason, note, created_at)
      values (${newId()}, ${reporterId}, ${targetType}, ${targetId}, ${target.authorIds},
        ${target.text}, ${reason}, ${note || null}, ${clock.now()})
      on conflict do nothing returning id, status`);
    if (!report) {
      throw repeated('Already reported.');
    }
    return report;
  });

/** Gives a target's open reports their final `status`. Returns how many. */
export const closeReports = async ({db}, {targetType, targetId}, status) => {
  const closed = await db.rows(sql`
    update reports set status = ${status}
    where status = 'open' and target_type = ${targetType} and target_id = ${targetId}
    returning id`);
  return closed.length;
};

/** Closes the reports on a member's profile and comments, once those are gone. */
export const closeReportsAbout = ({db}, memberId, status) =>
  db.rows(sql`
    update reports set status = ${status}
    where status = 'open' and target_type <> 'product' and author_ids @> ${[memberId]}`);

/** Keeps the reports by and about a member, with nothing that could name them. */
export const eraseFromReports = async (context, memberId) => {
  await closeReportsAbout(context, memberId, 'dismissed');
  await context.db.rows(sql`
    update reports set reporter_id = null, note = null where reporter_id = ${memberId}`);
  await context.db.rows(sql`
    update reports set reported_text = null, note = null,
      target_id = nullif(target_id, ${memberId}),
      author_ids = array_remove(author_ids, ${memberId})
    where author_ids @> ${[memberId]}`);
};
