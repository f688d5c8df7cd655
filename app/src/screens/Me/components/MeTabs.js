import SegmentedControl from '../../../components/common/SegmentedControl';
import {useUnseenCount} from '../../../hooks/useFeed';
import {useLayout} from '../../../hooks/useTheme';
import {useUnreadCount} from '../../../hooks/useUnreadCount';

const LARGEST_COUNT = 99;
const NARROWEST_FOR_FULL_TITLES = 360;

const counted = (value, title, count, adjective) =>
  count > 0
    ? {
        value,
        title: `${title} · ${count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}`,
        label: `${title}, ${count} ${adjective}`,
      }
    : {value, title};

/** Chooses among Me's three lists, and counts what is waiting in them. */
const MeTabs = ({value, onChange}) => {
  const isNarrow = useLayout().width < NARROWEST_FOR_FULL_TITLES;
  const options = [
    {
      value: 'launches',
      title: isNarrow ? 'Launches' : 'My launches',
      label: 'My launches',
    },
    counted('following', 'Following', useUnseenCount(), 'new'),
    counted('activity', 'Activity', useUnreadCount(), 'unread'),
  ];
  return (
    <SegmentedControl
      label="Your lists"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

export default MeTabs;
