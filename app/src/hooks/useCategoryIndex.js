import {useMemo, useState} from 'react';
import {letterOf, LETTERS} from '../../../domain/alphabet.js';
import {createCategoryFinder} from '../../../domain/categoryFinder.js';
import {toPhrase} from '../../../domain/searchText.js';
import {usePinnedIds} from '../state/pinnedCategories';
import {itemsOf} from '../utils/pages';
import {useCategories} from './useCategories';

export const PINNED = 'Pinned';

const toRows = (categories, section) =>
  categories.map((category, index) => ({
    id: [section, category.id].join(),
    section,
    category,
    isFirst: index === 0,
    isLast: index === categories.length - 1,
  }));

const toSection = (categories, section) =>
  categories.length > 0
    ? [{id: section, section}, ...toRows(categories, section)]
    : [];

const fromAToZ = (categories, pinnedIds) => {
  const letters = categories.map(letterOf);
  return [
    ...toSection(
      categories.filter(({id}) => pinnedIds.includes(id)),
      PINNED,
    ),
    ...LETTERS.flatMap(letter =>
      toSection(
        categories.filter((_, index) => letters[index] === letter),
        letter,
      ),
    ),
  ];
};

/**
 * The rows of the Categories tab: the pinned ones and then A to Z, where a row
 * with no `category` is a heading; or those that match the filter, best first.
 */
export const useCategoryIndex = () => {
  const query = useCategories();
  const pinnedIds = usePinnedIds();
  const [filter, setFilter] = useState('');
  const typed = filter.trim();

  const categories = useMemo(() => itemsOf(query.data), [query.data]);
  const find = useMemo(() => createCategoryFinder(categories), [categories]);
  const rows = useMemo(
    () =>
      typed ? toRows(find(toPhrase(typed))) : fromAToZ(categories, pinnedIds),
    [typed, find, categories, pinnedIds],
  );

  return {query, rows, total: categories.length, filter, setFilter};
};
