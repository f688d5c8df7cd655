import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {meService} from '../services/meService';
import {personalKey, queryClient, usePersonalKey} from '../state/queryClient';
import {write} from '../state/writes';
import {itemsOf} from '../utils/pages';
import {useMyProducts} from './useMyProducts';

const NEW_VISIT = {newIds: [], wasEmpty: false};

const MARK_SEEN = {
  request: meService.markFeedSeen,
  onSuccess: () =>
    queryClient.invalidateQueries({queryKey: personalKey('feed')}),
  // After a failure the launches simply stay new.
  isShownInPlace: () => true,
};

const unseenIdsIn = data =>
  itemsOf(data)
    .filter(product => product.isNew)
    .map(product => product.id);

/** How many launches in the feed the member has not seen. */
export const useUnseenCount = () =>
  unseenIdsIn(useMyProducts('feed').data).length;

/**
 * The feed, which counts as seen once it is on screen. What was new, and
 * whether it was empty, hold until the member leaves, so that nothing shifts.
 */
export const useFeedVisit = () => {
  const query = useMyProducts('feed');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [visit, setVisit] = useState(NEW_VISIT);
  const {data, isFetching} = query;

  useEffect(() => {
    if (!isFocused || isFetching || !data) {
      return;
    }
    const [{items, readAt}] = data.pages;
    const arrivals = unseenIdsIn(data).filter(id => !visit.newIds.includes(id));
    if (arrivals.length > 0) {
      setVisit({...visit, newIds: [...visit.newIds, ...arrivals]});
      write(MARK_SEEN, readAt);
    } else if (items.length === 0 && !visit.wasEmpty) {
      setVisit({...visit, wasEmpty: true});
    }
  }, [isFocused, isFetching, data, visit]);

  useEffect(
    () => navigation.getParent().addListener('blur', () => setVisit(NEW_VISIT)),
    [navigation],
  );

  return {
    query,
    wasEmpty: visit.wasEmpty,
    isNew: product => product.isNew || visit.newIds.includes(product.id),
  };
};

/** The query for makers whom the member might follow. */
export const useSuggestions = () =>
  useQuery({
    queryKey: usePersonalKey('suggestions'),
    queryFn: meService.suggestions,
  });
