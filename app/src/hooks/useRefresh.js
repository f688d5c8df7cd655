import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {OFFLINE} from '../services/api';
import {isOffline, probeServer} from '../state/connectivity';
import {showToast} from '../state/toast';

// Each page is a request, so a list scrolled this far waits to be asked.
const MOST_PAGES_REFETCHED_UNASKED = 3;

/** Fetches a query again, first seeing whether the server is back. */
export const retryQuery = async query => {
  if (isOffline()) {
    await probeServer();
  }
  return isOffline() ? {error: OFFLINE} : query.refetch();
};

/** Refreshes a query when asked to, and when its screen returns to stale data. */
export const useRefresh = (query, refreshOthers) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pageCount = query.data?.pages?.length ?? 1;
  const isDue = query.isStale && pageCount <= MOST_PAGES_REFETCHED_UNASKED;
  const latest = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (latest.current?.isDue) {
        latest.current.query.refetch({cancelRefetch: false});
      }
    }, []),
  );

  useEffect(() => {
    latest.current = {query, refreshOthers, isDue};
  });

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    latest.current.refreshOthers?.();
    const {error} = await retryQuery(latest.current.query);
    if (error) {
      showToast(error.message);
    }
    setIsRefreshing(false);
  }, []);

  return {refresh, isRefreshing};
};
