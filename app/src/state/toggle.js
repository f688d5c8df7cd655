import {notifyManager} from '@tanstack/react-query';
import {create} from 'zustand';
import {hasRelation, setRelation, useHasRelation} from './relations';
import {signedOut} from './session';
import {write} from './writes';

const queriesHaveRendered = () => new Promise(notifyManager.schedule);

/**
 * An optimistic switch with a count, such as a vote or a follow. Each id has at
 * most one request in flight, plus the member's latest wish.
 *
 * `relation` is its list in state/relations.js, `request(id, isOn)` makes it
 * so, and `onSaved(reply, {id, isOn})` records the new count.
 */
export const createToggle = ({relation, request, onSaved}) => {
  const useWishes = create(() => ({}));
  const wishFor = id => useWishes.getState()[id];
  signedOut.listen(() => useWishes.setState({}, true));

  const definition = {
    request: ({id, isOn}) => request(id, isOn),
    onSuccess: (reply, {id, isOn}) => {
      setRelation(relation, id, isOn);
      onSaved(reply, {id, isOn});
    },
  };

  const sendWishes = async id => {
    let sent;
    let result;
    do {
      sent = wishFor(id).isOn;
      result = await write(definition, {id, isOn: sent});
      // Dropping the wish any sooner would show the old count for a frame.
      await queriesHaveRendered();
    } while (!result.error && wishFor(id)?.isOn === !sent);
    useWishes.setState(({[id]: granted, ...others}) => others, true);
  };

  return {
    /** Makes it so. `count` is the saved count at this moment. */
    set: async (id, isOn, count) => {
      const earlier = wishFor(id);
      // A count that arrives mid-request may or may not hold this member, so
      // everybody else's share is fixed until the server has answered.
      const others =
        earlier?.others ?? Math.max(count - hasRelation(relation, id), 0);
      useWishes.setState({[id]: {isOn, others}});
      if (!earlier) {
        await sendWishes(id);
      }
    },

    /** `{isOn, count}` as the member should see them. */
    useShown: (id, count) => {
      const wish = useWishes(wishes => wishes[id]);
      const isOn = useHasRelation(relation, id);
      return wish
        ? {isOn: wish.isOn, count: wish.others + wish.isOn}
        : {isOn, count};
    },

    /** The store of unconfirmed wishes: `{[id]: {isOn}}`. */
    useWishes,
  };
};
