import {useQuery} from '@tanstack/react-query';
import {activityService} from '../services/activityService';
import {usePersonalKey} from '../state/queryClient';
import {useMemberId} from '../state/session';

/** How many rows of Activity are unread. The server counts up to 100. */
export const useUnreadCount = () =>
  useQuery({
    queryKey: usePersonalKey('activity', 'unread'),
    queryFn: activityService.countUnread,
    enabled: Boolean(useMemberId()),
  }).data ?? 0;
