import {FIRST_DAY, isDay} from '../../../../domain/days.js';
import BrandMark from '../../components/BrandMark';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import {useDayBoard} from '../../hooks/useDayBoard';
import {usePageTitle} from '../../hooks/usePageTitle';
import {formatDay} from '../../utils/dates';
import Board from './components/Board';
import DayBar from './components/DayBar';
import LiveMark from './components/LiveMark';
import NewDayBanner from './components/NewDayBanner';

/** The board of the day in the route, or with none, of the latest day. */
const TodayScreen = ({route, navigation}) => {
  const linkedDay = route.params?.day;
  const chosenDay =
    isDay(linkedDay) && linkedDay >= FIRST_DAY ? linkedDay : undefined;
  const {query, day, today, isLive} = useDayBoard(chosenDay);
  usePageTitle(chosenDay ? formatDay(chosenDay) : 'Today');

  const hasDayEnded = !chosenDay && day < today;
  const showDay = wanted => {
    if (wanted === today && hasDayEnded) {
      query.refetch();
    }
    navigation.setParams({day: wanted === today ? undefined : wanted});
  };

  return (
    <Screen>
      <TabHeader
        title="Sunup"
        leading={<BrandMark />}
        actions={
          <LiveMark
            day={day}
            today={today}
            isLive={isLive}
            onShowToday={() => showDay(today)}
          />
        }>
        <DayBar day={day} today={today} onChange={showDay} />
      </TabHeader>
      {hasDayEnded && !query.isFetching && (
        <NewDayBanner onPress={() => showDay(today)} />
      )}
      <Board key={day} query={query} today={today} onShowDay={showDay} />
    </Screen>
  );
};

export default TodayScreen;
