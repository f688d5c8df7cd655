import {signedOut} from '../../platform/errors.js';
import {lockMembers, memberNotFound} from '../members/index.js';

/**
 * Holds both members, so that all that happens between two people happens in
 * turn and no follow slips past a block. Returns the other one.
 */
export const lockPair = async (context, memberId, otherId) => {
  const members = await lockMembers(context, [memberId, otherId]);
  if (!members.has(memberId)) {
    throw signedOut();
  }
  const other = members.get(otherId);
  if (!other || other.suspended) {
    throw memberNotFound();
  }
  return other;
};
