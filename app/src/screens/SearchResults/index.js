import CategoriesSkeleton from '../../components/CategoriesSkeleton';
import HeaderBar from '../../components/common/HeaderBar';
import List from '../../components/common/List';
import RowsSkeleton from '../../components/common/RowsSkeleton';
import Screen from '../../components/common/Screen';
import SearchRow from '../../components/SearchRow';
import {
  noResultsFor,
  SEARCH_GROUPS,
  SEARCH_OFFLINE,
} from '../../constants/search';
import {useSearchGroup} from '../../hooks/useSearch';
import {itemsOf} from '../../utils/pages';

/** "See all": every product, maker or category that matches a search. */
const SearchResultsScreen = ({route, navigation}) => {
  const {group, q = ''} = route.params;
  const query = useSearchGroup(group, q);
  const lastIndex = itemsOf(query.data).length - 1;
  return (
    <Screen>
      <HeaderBar
        title={`${SEARCH_GROUPS.get(group) ?? 'Results'} for '${q}'`}
      />
      <List
        query={query}
        renderItem={({item, index}) => (
          <SearchRow
            group={group}
            result={item}
            isFirst={index === 0}
            isLast={index === lastIndex}
          />
        )}
        skeleton={
          group === 'categories' ? (
            <CategoriesSkeleton />
          ) : (
            <RowsSkeleton members={group === 'makers'} />
          )
        }
        offline={SEARCH_OFFLINE}
        empty={{
          ...noResultsFor(q),
          action: {title: 'Search again', onPress: () => navigation.goBack()},
        }}
      />
    </Screen>
  );
};

export default SearchResultsScreen;
