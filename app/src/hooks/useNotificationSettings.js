import {useQuery, useMutation} from '@tanstack/react-query';
import {notifier} from '../services/notifier';
import {prefsService} from '../services/prefsService';
import {pushService} from '../services/pushService';
import {personalKey, queryClient} from '../state/queryClient';
import {writeOptions} from '../state/writes';
import {useMe} from './useMe';

/** One notification switch. It shows the latest wish until that is saved or fails. */
export const usePref = pref => {
  const saved = useMe().data?.prefs[pref];
  const {mutate, isPending, variables} = useMutation({
    ...writeOptions({
      request: isOn => prefsService.change({[pref]: isOn}),
      onSuccess: async prefs => {
        const queryKey = personalKey('me');
        await queryClient.cancelQueries({queryKey});
        queryClient.setQueryData(queryKey, me => me && {...me, prefs});
      },
    }),
    // One after another, so that the last tap is also the last to arrive.
    scope: {id: 'prefs'},
  });
  return {isOn: isPending ? variables : saved, setOn: mutate};
};

/** Whether the system lets notifications through, and the ways to change that. */
export const useNotificationPermission = () => {
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifier.permission,
    networkMode: 'always',
    staleTime: 0,
  });
  return {
    permission,
    ask: () => pushService.requestPermission().then(() => refetch()),
    openSettings: notifier.openSettings,
  };
};
