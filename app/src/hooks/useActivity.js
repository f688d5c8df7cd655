import {useIsFocused, useNavigation} from '@react-navigation/native';
import {focusManager, useInfiniteQuery} from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {dayOf} from '../../../domain/days.js';
import {activityService} from '../services/activityService';
import {useToday} from '../state/clock';
import {personalKey, queryClient, usePersonalKey} from '../state/queryClient';
import {write} from '../state/writes';
import {itemsOf, pagedQuery} from '../utils/pages';

const withRead = (data, ids) => ({
  ...data,
  pages: data.pages.map(page => ({
    ...page,
    items: page.items.map(item =>
      ids.includes(item.id) ? {...item, read: true} : item,
    ),
  })),
});

const MARK_READ = {
  request: ([newestId]) => activityService.markRead(newestId),
  onSuccess: (reply, ids) => {
    queryClient.setQueryData(personalKey('activity', 'list'), data =>
      withRead(data, ids),
    );
    queryClient.invalidateQueries({
      queryKey: personalKey('activity', 'unread'),
    });
  },
  // The badge stays, and the next visit tries again.
  isShownInPlace: () => true,
};

const useIsOnScreen = () => {
  const isInFront = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isInFront;
};

/**
 * The member's Activity as rows of `{id, entry, isNew, section?}`. What is on
 * screen counts as read, but keeps its mark until a refresh or a change of tab.
 */
export const useActivity = () => {
  const navigation = useNavigation();
  const today = useToday();
  const isOnScreen = useIsOnScreen();
  const [newIds, setNewIds] = useState([]);
  const clearMarks = useCallback(() => setNewIds([]), []);

  const query = useInfiniteQuery({
    ...pagedQuery(usePersonalKey('activity', 'list'), activityService.list),
    // Not every entry is pushed, so each visit asks anew.
    staleTime: 0,
    enabled: isOnScreen,
  });
  const {data} = query;

  useEffect(() => {
    const ids = itemsOf(data)
      .filter(({read}) => !read)
      .map(({id}) => id);
    if (isOnScreen && ids.length > 0) {
      setNewIds(earlier => [...earlier, ...ids]);
      write(MARK_READ, ids);
    }
  }, [data, isOnScreen]);

  useEffect(
    () => navigation.getParent().addListener('blur', clearMarks),
    [navigation, clearMarks],
  );

  const rows = useMemo(() => {
    const sectionOf = entry =>
      entry && (dayOf(entry.createdAt) === today ? 'Today' : 'Earlier');
    return itemsOf(data).map((entry, index, entries) => ({
      id: entry.id,
      entry,
      isNew: !entry.read || newIds.includes(entry.id),
      section:
        sectionOf(entry) === sectionOf(entries[index - 1])
          ? null
          : sectionOf(entry),
    }));
  }, [data, newIds, today]);

  return {query, rows, clearMarks};
};
