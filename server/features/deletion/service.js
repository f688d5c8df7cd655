import {inTransaction} from '../../platform/transaction.js';
import {removeIdentitiesOf} from '../auth/index.js';
import {eraseCommentsOf} from '../comments/index.js';
import {eraseMember} from '../members/index.js';
import {eraseFromLog} from '../moderation/index.js';
import {removeMaker} from '../products/index.js';
import {removeRelationsOf} from '../relations/index.js';
import {eraseFromReports} from '../reports/index.js';
import {closeSessionsOf} from '../sessions/index.js';
import {removeVotesOf} from '../votes/index.js';

// Members are locked before products, as everywhere. From the second step on,
// nothing new can refer to the member. Blocks, Activity, devices and invitations
// go with the rows that they belong to.
const STEPS = [
  removeRelationsOf,
  removeVotesOf,
  eraseCommentsOf,
  removeMaker,
  eraseFromReports,
  eraseFromLog,
  removeIdentitiesOf,
  closeSessionsOf,
  eraseMember,
];

/** Erases a member and all that names them, or, on a failure, nothing. */
export const deleteAccount = (context, memberId) =>
  inTransaction(context, async context => {
    for (const step of STEPS) {
      await step(context, memberId);
    }
  });
