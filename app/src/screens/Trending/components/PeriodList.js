import {PERIOD_DAYS} from '../../../../../domain/days.js';
import RankedList from '../../../components/RankedList';
import {useOpen} from '../../../hooks/useOpen';
import {useTrending} from '../../../hooks/useTrending';

/** One period's ranked list. */
const PeriodList = ({period}) => {
  const open = useOpen();
  const {query, rows} = useTrending(period);
  return (
    <RankedList
      showDay
      query={query}
      rows={rows}
      empty={{
        icon: 'trending-up',
        title: `No launches in the last ${PERIOD_DAYS[period]} days.`,
        message: 'Earlier launch days are all in the archive.',
        action: {title: 'Browse by day', onPress: () => open.day()},
      }}
    />
  );
};

export default PeriodList;
