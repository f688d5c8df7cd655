import {useCallback} from 'react';
import {followService} from '../services/followService';
import {newestCount, useNewestCount} from '../state/counts';
import {defineMemberAction} from '../state/memberActions';
import {
  patchCached,
  personalKey,
  publicKey,
  queryClient,
} from '../state/queryClient';
import {useRelations} from '../state/relations';
import {currentMemberId, useMemberId} from '../state/session';
import {createToggle} from '../state/toggle';

const {set, useShown, useWishes} = createToggle({
  relation: 'followingIds',
  request: followService.set,
  onSaved: ({followerCount, version}, {id}) => {
    patchCached(id, copy => copy.version < version && {followerCount, version});
    queryClient.invalidateQueries({queryKey: personalKey('feed')});
    queryClient.invalidateQueries({queryKey: publicKey('followers')});
    // Rows in these stay until the next visit, so that a slip can be undone.
    for (const queryKey of [
      publicKey('following'),
      personalKey('suggestions'),
    ]) {
      queryClient.invalidateQueries({queryKey, refetchType: 'none'});
    }
  },
});

const follow = defineMemberAction('follow', {
  prompt: ({member}) => ({
    title: `Sign in to follow ${member.displayName}`,
    member,
  }),
  // A guest may turn out to be the very member whom they meant to follow.
  run: ({member, isOn}) =>
    member.id !== currentMemberId() &&
    set(member.id, isOn, newestCount(member)),
});

/** A member's follower count and the viewer's follow, the same on every screen. */
export const useFollow = member => {
  const {isOn, count} = useShown(member.id, useNewestCount(member));
  const toggle = () => {
    follow({member, isOn: !isOn});
  };
  return {isFollowing: isOn, followerCount: count, toggle};
};

const useSavedFollows = () => useRelations(sets => sets.followingIds);

/** A test of whether the viewer follows one of a product's makers. */
export const useIsByFollowed = () => {
  const saved = useSavedFollows();
  const wishes = useWishes();
  return useCallback(
    ({makerIds}) => makerIds.some(id => wishes[id]?.isOn ?? saved.has(id)),
    [saved, wishes],
  );
};

/** How many a member follows. The viewer's own count moves with each tap. */
export const useFollowingCount = member => {
  const saved = useSavedFollows();
  const wishes = useWishes();
  return member.id === useMemberId()
    ? Object.entries(wishes).reduce(
        (count, [id, {isOn}]) => count + isOn - saved.has(id),
        saved.size,
      )
    : member.followingCount;
};
