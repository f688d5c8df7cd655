import {sql} from 'kysely';
import {forbidden, invalid} from '../../platform/errors.js';
import {readFields} from '../../platform/fields.js';
import {inTransaction} from '../../platform/transaction.js';
import {holdTarget} from '../reports/index.js';
import {ACTIONS} from './actions.js';
import {writeLog} from './log.js';

const REASON_FIELD = {label: 'Reason', min: 1, max: 300};

const refuseOthers = async ({db}, memberId) => {
  const moderator = await db.row(sql`
    select id from members
    where id = ${memberId} and moderator and not suspended for key share`);
  if (!moderator) {
    throw forbidden('Only a moderator can do that.');
  }
};

/**
 * The one door for a moderator's `order`: `{action, targetType, targetId, reason}`
 * and that action's own fields. It is done and logged together, or not at all.
 * Returns what was logged.
 */
export const moderate = (context, moderatorId, order) =>
  inTransaction(context, async context => {
    await refuseOthers(context, moderatorId);
    const {action, targetType, targetId} = order;
    const {to = [], run} = ACTIONS.get(action) ?? {};
    if (!to.includes(targetType)) {
      throw invalid("That action doesn't apply here.");
    }
    const {reason} = readFields({reason: REASON_FIELD}, order);
    const target = await holdTarget(context, order);
    const entry = {
      moderatorId,
      action,
      targetType,
      targetId,
      authorIds: target?.authorIds ?? [],
      detail: null,
      reason,
      ...(await run(context, order, target)),
    };
    await writeLog(context, entry);
    return entry;
  });
