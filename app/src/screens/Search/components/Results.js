import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import Banner from '../../../components/common/Banner';
import List from '../../../components/common/List';
import SearchRow from '../../../components/SearchRow';
import {noResultsFor, SEARCH_GROUPS} from '../../../constants/search';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useSearch} from '../../../hooks/useSearch';
import {rememberSearch} from '../../../state/recentSearches';
import GroupLabel from './GroupLabel';
import Note from './Note';

// Few enough that the next group starts on the first screen.
const SHOWN_ABOVE_ANOTHER_GROUP = 3;

const groupsIn = reply => {
  const leading = reply.term.startsWith('@') ? ['makers'] : [];
  return [...new Set([...leading, ...SEARCH_GROUPS.keys()])].filter(
    group => reply[group].length > 0,
  );
};

const toRows = reply =>
  groupsIn(reply).flatMap((group, position, groups) => {
    const shown =
      position < groups.length - 1
        ? reply[group].slice(0, SHOWN_ABOVE_ANOTHER_GROUP)
        : reply[group];
    return [
      {id: group, group, term: reply.term},
      ...shown.map((result, index) => ({
        id: `${group} ${result.id}`,
        group,
        result,
        isFirst: index === 0,
        isLast: index === shown.length - 1,
      })),
    ];
  });

const typeOf = row => (row.result ? row.group : 'label');

const renderRow = ({item}) =>
  item.result ? <SearchRow {...item} /> : <GroupLabel {...item} />;

/** The best matches for `term`, in their groups. */
const Results = ({term}) => {
  const navigation = useNavigation();
  const list = useRef(null);
  const query = useSearch(term);
  const {data} = query;
  const rows = useMemo(() => (data ? toRows(data) : []), [data]);
  const hasResults = rows.length > 0;
  const nothing = noResultsFor(data?.term);

  useAnnouncement(data && !hasResults && nothing.title);
  useEffect(() => {
    list.current.scrollToTop({animated: false});
  }, [data?.term]);
  // Leaving results, as by opening one, shows that the term was a whole one.
  useEffect(
    () =>
      navigation.addListener('blur', () => hasResults && rememberSearch(term)),
    [navigation, hasResults, term],
  );

  return (
    <>
      {query.isError && (
        <Banner
          icon="alert-circle-outline"
          title="Search is unavailable right now."
        />
      )}
      <List
        ref={list}
        query={query}
        items={rows}
        getItemType={typeOf}
        renderItem={renderRow}
        header={
          data?.corrected && (
            <Note>{`Showing close matches for '${data.term}'`}</Note>
          )
        }
        empty={{
          ...nothing,
          action: {
            title: 'Browse categories',
            onPress: () =>
              navigation.navigate('CategoriesTab', {
                screen: 'Categories',
                pop: true,
              }),
          },
        }}
      />
    </>
  );
};

export default Results;
