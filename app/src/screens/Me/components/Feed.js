import RowsSkeleton from '../../../components/common/RowsSkeleton';
import ProductRow from '../../../components/ProductRow';
import {useFeedVisit} from '../../../hooks/useFeed';
import GroupedList from './GroupedList';
import Suggestions from './Suggestions';

/** Launches by the makers whom the member follows, or makers to start with. */
const Feed = () => {
  const {query, isNew, wasEmpty} = useFeedVisit();
  const hasNews = query.data?.pages[0].items.some(isNew);
  const rest = hasNews ? 'Earlier' : 'From makers you follow';
  return (
    <GroupedList
      query={query}
      groupOf={product => (isNew(product) ? 'New since your last visit' : rest)}
      renderRow={product => (
        <ProductRow
          product={product}
          highlighted={isNew(product)}
          showDayRank
          showDay
        />
      )}
      header={wasEmpty && <Suggestions />}
      empty={wasEmpty ? null : <RowsSkeleton />}
    />
  );
};

export default Feed;
