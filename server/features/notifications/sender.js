/**
 * The only way out for pushes that have fallen due, each `{memberId}`. It wakes
 * the members' open apps, which collect the words; a closed app finds them at
 * its next background fetch.
 */
export const sendPushes = ({events}, pushes) => {
  if (pushes.length > 0) {
    const memberIds = [...new Set(pushes.map(push => push.memberId))];
    events.emit('push:waiting', {memberIds});
  }
};
