import {forbidden} from '../../platform/errors.js';
import {inTransaction} from '../../platform/transaction.js';
import {lockMembers} from '../members/index.js';
import {
  lockProducts,
  productNotFound,
  readAnyProduct,
} from '../products/index.js';

/** A product as its maker sees it. To anyone else it does not exist. */
export const readOwnLaunch = async (context, memberId, productId) => {
  const product = await readAnyProduct(context, productId);
  if (!product.makerIds.includes(memberId)) {
    throw productNotFound();
  }
  return {
    ...product,
    isScheduled: product.launchDay > context.clock.today(),
    isLead: product.makerIds[0] === memberId,
  };
};

/** Runs `change(context, launch)` with the launch and its makers locked. */
export const changeOwnLaunch = (context, memberId, productId, change) =>
  inTransaction(context, async context => {
    const {makerIds} = await readOwnLaunch(context, memberId, productId);
    await lockMembers(context, makerIds);
    await lockProducts(context, [productId]);
    const launch = await readOwnLaunch(context, memberId, productId);
    if (launch.hidden) {
      throw forbidden("A moderator hid this launch, so it can't be changed.");
    }
    return change(context, launch);
  });
