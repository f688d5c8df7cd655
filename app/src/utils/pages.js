const NO_ITEMS = [];

/** Options for `useInfiniteQuery` over an `{items, nextCursor}` route. */
export const pagedQuery = (queryKey, fetchPage) => ({
  queryKey,
  queryFn: ({pageParam}) => fetchPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
});

/**
 * The items of a list reply or of its pages. An item that moved between two
 * requests comes in both pages, and is kept where it was first seen.
 */
export const itemsOf = data => {
  if (!data?.pages) {
    return data?.items ?? NO_ITEMS;
  }
  const items = data.pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
};
