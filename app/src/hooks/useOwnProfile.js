import {useEffect} from 'react';
import {useMe} from './useMe';
import {useProfile} from './useProfile';
import {useRefresh} from './useRefresh';
import {useScreen} from './useScreen';

/**
 * The member's own profile, renewed with whichever list is under it. Until its
 * figures have come, it is the member without them.
 */
export const useOwnProfile = memberId => {
  const {data: me} = useMe();
  const query = useProfile(memberId);
  const isListRefreshing = useScreen(screen => screen.isRefreshing);
  const {refetch} = query;
  useRefresh(query);
  useEffect(() => {
    if (isListRefreshing) {
      refetch();
    }
  }, [isListRefreshing, refetch]);
  return me?.suspended ? me : (query.data ?? me);
};
