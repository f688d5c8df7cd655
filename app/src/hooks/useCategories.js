import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {categoryService} from '../services/categoryService';
import {publicKey, queryClient} from '../state/queryClient';
import {itemsOf, pagedQuery} from '../utils/pages';

const LIST_KEY = publicKey('categories');

/** Every category from A to Z. */
export const useCategories = () =>
  useQuery({queryKey: LIST_KEY, queryFn: categoryService.list});

/**
 * One category. Until its own reply has come, `category` is its row from the
 * list: no `topMakers` or `related` yet.
 */
export const useCategory = idOrSlug => {
  const query = useQuery({
    queryKey: publicKey('category', idOrSlug),
    queryFn: () => categoryService.get(idOrSlug),
  });
  const listed = itemsOf(queryClient.getQueryData(LIST_KEY)).find(
    ({id, slug}) => id === idOrSlug || slug === idOrSlug,
  );
  return {query, category: query.data ?? listed};
};

export const useCategoryProducts = (idOrSlug, {sort, period}) =>
  useInfiniteQuery(
    pagedQuery(publicKey('categoryProducts', idOrSlug, sort, period), cursor =>
      categoryService.products(idOrSlug, {sort, period, cursor}),
    ),
  );
