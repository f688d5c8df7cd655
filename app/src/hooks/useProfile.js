import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {memberService} from '../services/memberService';
import {meService} from '../services/meService';
import {publicKey, queryClient, usePersonalKey} from '../state/queryClient';
import {useMemberId} from '../state/session';
import {pagedQuery} from '../utils/pages';

const profileKey = idOrHandle => publicKey('profile', idOrHandle);

/** The query for a member with the figures of their launches. */
export const useProfile = idOrHandle =>
  useQuery({
    queryKey: profileKey(idOrHandle),
    queryFn: () => memberService.get(idOrHandle),
  });

/** The paged query for a member's `products`, `followers` or `following`. */
export const useProfileList = (idOrHandle, list) =>
  useInfiniteQuery(
    pagedQuery(publicKey(list, idOrHandle), cursor =>
      memberService.list(idOrHandle, list, cursor),
    ),
  );

/** Fetches a profile's figures again when the `launches` under them change. */
export const useFiguresInStep = (idOrHandle, launches) => {
  const firstPage = launches.data?.pages[0];
  const counted = useRef(firstPage);
  useEffect(() => {
    if (counted.current && counted.current !== firstPage) {
      queryClient.invalidateQueries({queryKey: profileKey(idOrHandle)});
    }
    counted.current = firstPage;
  }, [idOrHandle, firstPage]);
};

export const useFollowsYou = memberId => {
  const viewerId = useMemberId();
  const {data} = useQuery({
    queryKey: usePersonalKey('relation', memberId),
    queryFn: () => meService.relationTo(memberId),
    enabled: Boolean(viewerId) && viewerId !== memberId,
  });
  return Boolean(data?.followsYou);
};
