import {sql} from 'kysely';
import {FIELDS, MAX_MAKERS} from '../../../domain/fields.js';
import {forbidden, invalid, notFound} from '../../platform/errors.js';
import {readFields} from '../../platform/fields.js';
import {inTransaction} from '../../platform/transaction.js';
import {
  blockBetween,
  findMemberByHandle,
  lockMembers,
  memberColumns,
  selectMembers,
} from '../members/index.js';
import {
  lockProducts,
  selectProducts,
  unrankedColumns,
  updateProduct,
} from '../products/index.js';
import {changeOwnLaunch} from './ownLaunch.js';
import {findBookedMakers} from './rules.js';

const dropInvitation = ({db}, memberId, productId) =>
  db.rows(sql`
    delete from launch_invitations where member_id = ${memberId} and product_id = ${productId}`);

/** The members who have yet to answer an invitation to this product. */
export const listInvited = (context, productId) =>
  selectMembers(
    context,
    sql`
      select ${memberColumns} from launch_invitations i join members m on m.id = i.member_id
      where i.product_id = ${productId} order by i.created_at, m.id`,
  );

/** The products that a member is invited to, each with its `inviterHandle`. */
export const listInvitationsTo = (context, memberId) =>
  selectProducts(
    context,
    sql`
      select ${unrankedColumns}, inviter.handle as inviter_handle
      from launch_invitations i
      join products p on p.id = i.product_id and not p.hidden
      join members inviter on inviter.id = i.inviter_id and not inviter.suspended
      where i.member_id = ${memberId} and not ${blockBetween(memberId, sql`inviter.id`)}
      order by i.created_at desc, p.id`,
  );

const findInviteProblem = async (context, inviterId, launch, member) => {
  if (!member || member.suspended) {
    return 'No member has that handle. They need to sign in once first.';
  }
  if (launch.makerIds.includes(member.id)) {
    return `@${member.handle} is already a maker of this launch.`;
  }
  const invited = await listInvited(context, launch.id);
  if (invited.some(({id}) => id === member.id)) {
    return `@${member.handle} is already invited.`;
  }
  if (launch.makerIds.length + invited.length >= MAX_MAKERS) {
    return `A launch can have at most ${MAX_MAKERS} makers.`;
  }
  const {blocked} = await context.db.row(
    sql`select ${blockBetween(inviterId, member.id)} as blocked`,
  );
  return blocked || member.imported
    ? `@${member.handle} can't be invited.`
    : null;
};

/** Asks a member to join a launch's makers. Nothing shows until they accept. */
export const inviteMaker = (context, memberId, productId, typedHandle) =>
  changeOwnLaunch(context, memberId, productId, async (context, launch) => {
    const {handle} = readFields({handle: FIELDS.handle}, {handle: typedHandle});
    const member = await findMemberByHandle(context, handle);
    const problem = await findInviteProblem(context, memberId, launch, member);
    if (problem) {
      throw invalid(problem, {field: 'handle'});
    }
    await context.db.rows(sql`
      insert into launch_invitations (product_id, member_id, inviter_id, created_at)
      values (${productId}, ${member.id}, ${memberId}, ${context.clock.now()})`);
  });

export const acceptInvitation = (context, memberId, productId) =>
  inTransaction(context, async context => {
    await lockMembers(context, [memberId]);
    await lockProducts(context, [productId]);
    const invitations = await listInvitationsTo(context, memberId);
    const product = invitations.find(({id}) => id === productId);
    if (!product) {
      throw notFound('This invitation');
    }
    if ((await findBookedMakers(context, [memberId], product)).length > 0) {
      throw invalid(
        `You already have a launch on the same day as ${product.name}.`,
      );
    }
    await dropInvitation(context, memberId, productId);
    await updateProduct(context, productId, {
      makerIds: [...product.makerIds, memberId],
    });
  });

export const declineInvitation = dropInvitation;

/**
 * Takes back an invitation or takes a co-maker off a launch. The lead maker
 * may remove any co-maker; a co-maker, only themselves.
 */
export const removeFromLaunch = (context, memberId, productId, leaverId) =>
  changeOwnLaunch(context, memberId, productId, async (context, launch) => {
    if (!launch.makerIds.includes(leaverId)) {
      await dropInvitation(context, leaverId, productId);
      return;
    }
    if (leaverId === launch.makerIds[0]) {
      throw forbidden('The lead maker stays with a launch.');
    }
    if (!launch.isLead && leaverId !== memberId) {
      throw forbidden('Only the lead maker can remove a co-maker.');
    }
    await updateProduct(context, productId, {
      makerIds: launch.makerIds.filter(id => id !== leaverId),
    });
  });
