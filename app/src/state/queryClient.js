import {QueryClient} from '@tanstack/react-query';
import {patchRecords} from '../utils/records';
import {currentMemberId, useMemberId} from './session';

export const PUBLIC = 'public';
export const PERSONAL = 'personal';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      retry: false,
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
    },
    // A write is refused while offline, not queued.
    mutations: {networkMode: 'always', gcTime: 0},
  },
});

// The offline copy decides when these go.
queryClient.setQueryDefaults([PUBLIC], {gcTime: Infinity});
queryClient.setQueryDefaults([PERSONAL], {gcTime: Infinity});

/** The key of a reply that is the same for everyone, and is kept offline. */
export const publicKey = (...parts) => [PUBLIC, ...parts];

const keyFor = (memberId, parts) => [PERSONAL, memberId ?? 'guest', ...parts];

/** The key of a reply that is the viewer's own, and is kept until sign-out. */
export const personalKey = (...parts) => keyFor(currentMemberId(), parts);

export const usePersonalKey = (...parts) => keyFor(useMemberId(), parts);

/** Merges `change(record)` into each cached copy of a product, member or comment. */
export const patchCached = (id, change) => {
  for (const {queryKey, state} of queryClient.getQueryCache().getAll()) {
    const patched = patchRecords(state.data, id, change);
    if (patched !== state.data) {
      queryClient.setQueryData(queryKey, patched, {
        updatedAt: state.dataUpdatedAt,
      });
      if (state.isInvalidated) {
        queryClient.invalidateQueries({queryKey, refetchType: 'none'});
      }
    }
  }
};

/** Calls `listener(query)` whenever a query gets new data. */
export const onQueryData = listener =>
  queryClient.getQueryCache().subscribe(({query, action}) => {
    if (action?.type === 'success') {
      listener(query);
    }
  });
