import {sql} from 'kysely';
import {invalid} from '../../platform/errors.js';
import {inTransaction} from '../../platform/transaction.js';
import {endFollow} from './follows.js';
import {lockPair} from './pair.js';

/** Blocks a member, and ends the follows between the two for good. */
export const block = (context, {blockerId, blockedId}) =>
  inTransaction(context, async context => {
    if (blockerId === blockedId) {
      throw invalid("You can't block yourself.");
    }
    await lockPair(context, blockerId, blockedId);
    await context.db.rows(sql`
      insert into blocks (blocker_id, blocked_id, created_at)
      values (${blockerId}, ${blockedId}, ${context.clock.now()})
      on conflict do nothing`);
    await endFollow(context, {followerId: blockerId, makerId: blockedId});
    await endFollow(context, {followerId: blockedId, makerId: blockerId});
  });

export const unblock = ({db}, {blockerId, blockedId}) =>
  db.rows(
    sql`delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`,
  );
