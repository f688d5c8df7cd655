import {useMemo} from 'react';
import CategoriesSkeleton from '../../../components/CategoriesSkeleton';
import CategoryRow from '../../../components/CategoryRow';
import List from '../../../components/common/List';
import SectionLabel from '../../../components/common/SectionLabel';
import {useCategories} from '../../../hooks/useCategories';
import {itemsOf} from '../../../utils/pages';
import Note from './Note';
import RecentSearches from './RecentSearches';

const POPULAR_COUNT = 8;

const largestOf = categories =>
  [...categories]
    .sort((a, b) => b.productCount - a.productCount)
    .slice(0, POPULAR_COUNT);

const renderRow = ({item, index}) => (
  <CategoryRow
    category={item}
    isFirst={index === 0}
    isLast={index === POPULAR_COUNT - 1}
  />
);

/** What shows until there is a term: recent searches and popular categories. */
const Suggestions = ({problem, onSearch}) => {
  const query = useCategories();
  const popular = useMemo(() => largestOf(itemsOf(query.data)), [query.data]);
  return (
    <List
      query={query}
      items={popular}
      renderItem={renderRow}
      skeleton={<CategoriesSkeleton count={POPULAR_COUNT} />}
      header={
        <>
          {problem ? <Note>{problem}</Note> : null}
          <RecentSearches onSearch={onSearch} />
          <SectionLabel title="Popular categories" />
        </>
      }
    />
  );
};

export default Suggestions;
