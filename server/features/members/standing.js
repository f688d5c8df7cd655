import {sql} from 'kysely';
import {inTransaction} from '../../platform/transaction.js';
import {deleteImages} from '../images/index.js';
import {unindexMembers} from '../searchIndex/index.js';
import {adjustFollowCounts, lockFollowsOf} from './counters.js';
import {memberNotFound} from './find.js';

const setRights = async ({db, events}, memberId, assignment) => {
  const member = await db.row(
    sql`update members set ${assignment} where id = ${memberId} returning id`,
  );
  if (!member) {
    throw memberNotFound();
  }
  // None closes, but what is cached about the open ones is now wrong.
  events.emit('sessions:closed', {sessionIds: []});
};

/** A suspended member's follows are kept, but are in nobody's counts. */
export const setSuspended = (context, memberId, suspended) =>
  inTransaction(context, async context => {
    const follows = await lockFollowsOf(context, memberId);
    await adjustFollowCounts(context, follows, -1);
    await setRights(context, memberId, sql`suspended = ${suspended}`);
    await adjustFollowCounts(context, follows, 1);
  });

export const setModerator = (context, memberId, moderator) =>
  setRights(context, memberId, sql`moderator = ${moderator}`);

/** Deletes a member who has no votes, follows or products left. */
export const eraseMember = (context, memberId) =>
  inTransaction(context, async context => {
    await unindexMembers(context, [memberId]);
    const erased = await context.db.rows(
      sql`delete from members where id = ${memberId} returning avatar_id`,
    );
    await deleteImages(
      context,
      erased.map(member => member.avatarId),
    );
  });
