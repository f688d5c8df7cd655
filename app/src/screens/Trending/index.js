import {PERIOD_DAYS} from '../../../../domain/days.js';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import TabHeader from '../../components/common/TabHeader';
import PeriodList from './components/PeriodList';

const PERIODS = [
  {value: 'week', title: 'Week'},
  {value: 'month', title: 'Month'},
  {value: 'year', title: 'Year'},
];

/** The hundred most upvoted launches of the last week, month or year. */
const TrendingScreen = ({route, navigation}) => {
  const linked = route.params?.period;
  const period = Object.keys(PERIOD_DAYS).includes(linked) ? linked : 'week';
  return (
    <Screen>
      <TabHeader title="Trending">
        <SegmentedControl
          label="Period"
          options={PERIODS}
          value={period}
          onChange={chosen => navigation.setParams({period: chosen})}
        />
      </TabHeader>
      <PeriodList key={period} period={period} />
    </Screen>
  );
};

export default TrendingScreen;
