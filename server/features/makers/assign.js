import {sql} from 'kysely';
import {invalid} from '../../platform/errors.js';
import {inTransaction} from '../../platform/transaction.js';
import {eraseMember, findMemberByHandle} from '../members/index.js';
import {updateProduct} from '../products/index.js';
import {moveFollowers} from '../relations/index.js';

const readByHandle = async (context, handle) => {
  const member = await findMemberByHandle(context, handle);
  if (!member) {
    throw invalid(`Nobody has the handle ${handle}.`);
  }
  return member;
};

const moveLaunches = async (context, {fromId, toId}) => {
  const products = await context.db.rows(sql`
    select id, maker_ids from products
    where id in (select product_id from product_makers where member_id = ${fromId})
    order by id for no key update`);
  for (const {id, makerIds} of products) {
    await updateProduct(context, id, {
      makerIds: makerIds.map(makerId => (makerId === fromId ? toId : makerId)),
    });
  }
  return products.length;
};

/**
 * Hands an imported profile's launches and followers to a member, and deletes
 * the profile. Nobody is notified.
 */
export const assignMaker = (context, {importedHandle, memberHandle}) =>
  inTransaction(context, async context => {
    const profile = await readByHandle(context, importedHandle);
    const member = await readByHandle(context, memberHandle);
    if (!profile.imported) {
      throw invalid(
        `@${profile.handle} is a member who signs in. Name the imported profile first.`,
      );
    }
    if (member.imported) {
      throw invalid(
        `@${member.handle} is an imported profile. Name a member who signs in second.`,
      );
    }
    if (member.suspended) {
      throw invalid(`@${member.handle} is suspended.`);
    }
    const move = {fromId: profile.id, toId: member.id};
    const followers = await moveFollowers(context, move);
    const launches = await moveLaunches(context, move);
    await eraseMember(context, profile.id);
    return {profile, member, launches, followers};
  });
