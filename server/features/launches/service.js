import {createHmac} from 'node:crypto';
import {sql} from 'kysely';
import {forbidden, invalid} from '../../platform/errors.js';
import {inTransaction} from '../../platform/transaction.js';
import {storeImage} from '../images/index.js';
import {lockMembers} from '../members/index.js';
import {
  createProduct,
  deleteProducts,
  readAnyProduct,
  updateProduct,
} from '../products/index.js';
import {changeOwnLaunch} from './ownLaunch.js';
import {readLaunch} from './rules.js';

const ID_LENGTH = 12;

// One form with the same values always yields the same id, so sending it twice
// finds the first product.
const productIdFor = (context, memberId, {logo, ...typed}) => {
  const digest = createHmac('sha256', context.secretFor('launch ids'))
    .update(JSON.stringify([memberId, typed]))
    .digest('hex');
  return BigInt(`0x${digest}`).toString(36).slice(-ID_LENGTH);
};

/**
 * Schedules a member's product. Beside its fields, `typed` holds a `formId`
 * that is new for each blank form, and may hold a `logo` from `encodeImage` or
 * the `logoProblem` that it raised.
 */
export const submitLaunch = (context, memberId, typed) =>
  inTransaction(context, async context => {
    await lockMembers(context, [memberId]);
    const id = productIdFor(context, memberId, typed);
    if (await context.db.row(sql`select id from products where id = ${id}`)) {
      return readAnyProduct(context, id);
    }
    const blank = {id, makerIds: [memberId]};
    const values = await readLaunch(context, memberId, blank, typed);
    const logoId = typed.logo ? await storeImage(context, typed.logo) : null;
    return createProduct(context, {...values, id, logoId});
  });

/** Changes a launch. With no `launchDay` or `logo` it keeps what it has. */
export const editLaunch = (context, memberId, productId, typed) =>
  changeOwnLaunch(context, memberId, productId, async (context, launch) => {
    const launchDay = typed.launchDay || launch.launchDay;
    if (launchDay !== launch.launchDay && !launch.isScheduled) {
      throw invalid("This launch has started, so it can't be moved.", {
        field: 'launchDay',
      });
    }
    const changes = await readLaunch(context, memberId, launch, {
      ...typed,
      launchDay,
    });
    if (typed.logo) {
      changes.logoId = await storeImage(context, typed.logo);
    } else if (typed.removeLogo) {
      changes.logoId = null;
    }
    return updateProduct(context, productId, changes);
  });

export const withdrawLaunch = (context, memberId, productId) =>
  changeOwnLaunch(context, memberId, productId, (context, launch) => {
    if (!launch.isScheduled) {
      throw forbidden("This launch has started, so it can't be withdrawn.");
    }
    if (!launch.isLead) {
      throw forbidden('Only the lead maker can withdraw a launch.');
    }
    return deleteProducts(context, [productId]);
  });
