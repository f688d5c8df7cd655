import {useQuery} from '@tanstack/react-query';
import {meService} from '../services/meService';
import {usePersonalKey} from '../state/queryClient';
import {useMemberId} from '../state/session';

/** The query for the signed-in member, with their providers and switches. */
export const useMe = () =>
  useQuery({
    queryKey: usePersonalKey('me'),
    queryFn: meService.get,
    enabled: Boolean(useMemberId()),
  });
