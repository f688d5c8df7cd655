import {setModerator} from '../../server/features/members/index.js';
import {moderate} from '../../server/features/moderation/index.js';

/** A member with the role, who can `act('hide', 'product', id, moreFields)`. */
export const addModerator = async (server, member) => {
  const moderator = member ?? (await server.member('Noor'));
  await setModerator(server.context, moderator.id, true);
  const act = (action, targetType, targetId, fields) =>
    moderate(server.context, moderator.id, {
      action,
      targetType,
      targetId,
      reason: 'Against the rules',
      ...fields,
    });
  return {...moderator, act};
};
