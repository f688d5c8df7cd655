import {replaceEqualDeep} from '@tanstack/react-query';
import {PERSONAL, queryClient} from './queryClient';
import {setRelation, useRelations} from './relations';

const PLACEHOLDER = {state: 'hidden', author: null, body: null, editedAt: null};

const isBarePlaceholder = item =>
  item?.state === 'hidden' && item.replies.length === 0;

/** A reply as the server would now send it: without these members' comments or Activity. */
const without = (memberIds, value) => {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value
      .map(item => without(memberIds, item))
      .filter(
        item => !memberIds.has(item?.actor?.id) && !isBarePlaceholder(item),
      );
  }
  const record = Object.fromEntries(
    Object.entries(value).map(([key, part]) => [key, without(memberIds, part)]),
  );
  return memberIds.has(value.author?.id) ? {...record, ...PLACEHOLDER} : record;
};

const hideFromCache = memberIds => {
  const queries = queryClient.getQueryCache().findAll({queryKey: [PERSONAL]});
  for (const {queryKey, state} of queries) {
    const data = replaceEqualDeep(state.data, without(memberIds, state.data));
    if (data !== state.data) {
      queryClient.setQueryData(queryKey, data, {
        updatedAt: state.dataUpdatedAt,
      });
      queryClient.invalidateQueries({queryKey, refetchType: 'none'});
    }
  }
};

// Watching the list also catches a block made on another device.
useRelations.subscribe(({blockedIds}, before) => {
  if ([...blockedIds].some(id => !before.blockedIds.has(id))) {
    hideFromCache(blockedIds);
  }
});

/** Applies a block or unblock that the server has confirmed. */
export const recordBlock = (memberId, isBlocked) => {
  setRelation('blockedIds', memberId, isBlocked);
  if (isBlocked) {
    setRelation('followingIds', memberId, false);
  }
  // Threads, Activity, the feed and both members' counts and lists all change.
  queryClient.invalidateQueries();
};
