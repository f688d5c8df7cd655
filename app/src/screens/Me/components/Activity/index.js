import List from '../../../../components/common/List';
import RowsSkeleton from '../../../../components/common/RowsSkeleton';
import SectionLabel from '../../../../components/common/SectionLabel';
import {useActivity} from '../../../../hooks/useActivity';
import {useOpen} from '../../../../hooks/useOpen';
import ActivityRow from './ActivityRow';

const renderRow = ({item}) => (
  <>
    {item.section && <SectionLabel title={item.section} />}
    <ActivityRow entry={item.entry} isNew={item.isNew} />
  </>
);

/** The notifications that the member received. */
const Activity = () => {
  const open = useOpen();
  const {query, rows, clearMarks} = useActivity();
  return (
    <List
      query={query}
      items={rows}
      renderItem={renderRow}
      onRefresh={clearMarks}
      skeleton={<RowsSkeleton members />}
      empty={{
        icon: 'bell-outline',
        title: 'No activity yet',
        message:
          'Upvotes, comments, replies and new followers will show up here.',
        action: {title: "See today's launches", onPress: () => open.day()},
      }}
    />
  );
};

export default Activity;
