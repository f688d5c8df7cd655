import {storage} from '../services/storage';
import {onQueryData, PERSONAL, PUBLIC, queryClient} from './queryClient';

/** Stored with each entry. Raise it when a reply's shape changes, and convert in `restore`. */
const FORMAT = 1;

// Together these stay well inside Android's 6 MB and a browser's 5.
const BUDGETS = {
  [PUBLIC]: {entries: 120, characters: 1_200_000},
  [PERSONAL]: {entries: 60, characters: 600_000},
};
const LARGEST_ENTRY = 500_000;
const KEPT_PAGES = 2;

const cache = queryClient.getQueryCache();
const storedSizes = new WeakMap();

const scopeOf = query => query.queryKey[0];
const isKept = query => scopeOf(query) in BUDGETS;
const prefixOf = scope => `${scope}:query:`;
const storageKeyOf = query => prefixOf(scopeOf(query)) + query.queryHash;

const firstPagesOf = data =>
  data?.pages
    ? {
        pages: data.pages.slice(0, KEPT_PAGES),
        pageParams: data.pageParams.slice(0, KEPT_PAGES),
      }
    : data;

const isInUse = query =>
  query.getObserversCount() > 0 || query.state.fetchStatus === 'fetching';

/** Drops what was fetched longest ago, from memory and storage alike. */
const trim = scope => {
  const {entries, characters} = BUDGETS[scope];
  let size = 0;
  cache
    .findAll({queryKey: [scope]})
    .sort(
      (a, b) =>
        isInUse(b) - isInUse(a) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .forEach((query, index) => {
      size += storedSizes.get(query) ?? 0;
      if ((index >= entries || size > characters) && !isInUse(query)) {
        cache.remove(query);
      }
    });
};

const forget = query => {
  storedSizes.delete(query);
  storage.remove(storageKeyOf(query));
};

const save = query => {
  const {queryKey, state} = query;
  const data = firstPagesOf(state.data);
  const size = JSON.stringify(data).length;
  if (size > LARGEST_ENTRY) {
    forget(query);
  } else {
    storedSizes.set(query, size);
    storage.write(storageKeyOf(query), {
      format: FORMAT,
      queryKey,
      updatedAt: state.dataUpdatedAt,
      size,
      data,
    });
  }
  trim(scopeOf(query));
};

const restore = async scope => {
  for (const [key, entry] of await storage.readUnder(prefixOf(scope))) {
    if (entry?.format === FORMAT) {
      const {queryKey, data, updatedAt, size} = entry;
      queryClient.setQueryData(queryKey, data, {updatedAt});
      const query = cache.find({queryKey});
      storedSizes.set(query, size);
      query.invalidate();
    } else {
      storage.remove(key);
    }
  }
};

/** Reads the offline copy into the query cache, then keeps the two in step. */
export const startOfflineCopy = async () => {
  await Promise.all(Object.keys(BUDGETS).map(restore));

  const stopSaving = onQueryData(query => isKept(query) && save(query));
  const stopForgetting = cache.subscribe(({type, query, action}) => {
    const isGone = action?.type === 'error' && action.error.status === 404;
    if (isGone) {
      query.setState({data: undefined});
    }
    if (isKept(query) && (isGone || type === 'removed')) {
      forget(query);
    }
  });
  return () => {
    stopSaving();
    stopForgetting();
  };
};
