import {useMemo} from 'react';
import List from '../../../components/common/List';
import SectionLabel from '../../../components/common/SectionLabel';
import {itemsOf} from '../../../utils/pages';

/** A List with a label above each run of items that `groupOf` names alike. */
const GroupedList = ({query, groupOf, renderRow, ...props}) => {
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const renderItem = ({item, index}) => {
    const group = groupOf(item);
    const previous = items[index - 1];
    return (
      <>
        {(!previous || groupOf(previous) !== group) && (
          <SectionLabel title={group} />
        )}
        {renderRow(item)}
      </>
    );
  };
  return (
    <List query={query} items={items} renderItem={renderItem} {...props} />
  );
};

export default GroupedList;
