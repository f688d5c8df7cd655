import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import {searchService} from '../services/searchService';
import {pagedQuery} from '../utils/pages';

/**
 * The best matches for `term`. Each term is its own query, so a slow reply can't
 * replace a newer one. The last results, with their `term`, stay while it loads.
 */
export const useSearch = term =>
  useQuery({
    queryKey: ['search', term],
    queryFn: async () => ({...(await searchService.best(term)), term}),
    placeholderData: keepPreviousData,
  });

/** All the matching "products", "makers" or "categories". */
export const useSearchGroup = (group, term) =>
  useInfiniteQuery(
    pagedQuery(['search', term, group], cursor =>
      searchService.group(group, term, cursor),
    ),
  );
