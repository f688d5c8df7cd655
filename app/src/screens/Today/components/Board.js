import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../../../domain/text.js';
import EmptyState from '../../../components/common/EmptyState';
import Text from '../../../components/common/Text';
import RankedList from '../../../components/RankedList';
import {SPACE} from '../../../constants/theme';
import {useRanking} from '../../../hooks/useRanking';
import {formatDay} from '../../../utils/dates';
import {itemsOf} from '../../../utils/pages';
import {useFollowingFilter} from './useFollowingFilter';

/** One day's ranked list. */
const Board = ({query, today, onShowDay}) => {
  const ranked = useRanking(itemsOf(query.data));
  const filter = useFollowingFilter(ranked);
  const nearestDay = query.data?.nearestDay;

  if (query.error?.status === 422) {
    return (
      <EmptyState
        icon="weather-night"
        title="This day hasn't begun yet."
        action={{
          title: "See today's launches",
          onPress: () => onShowDay(today),
        }}
      />
    );
  }

  const noLaunches = {
    icon: 'weather-night',
    title: 'No launches on this day.',
    message: nearestDay
      ? 'The nearest day with launches is a tap away.'
      : 'New launches go live at midnight UTC.',
    action: nearestDay && {
      title: `Go to ${formatDay(nearestDay)}`,
      onPress: () => onShowDay(nearestDay),
    },
  };

  return (
    <RankedList
      query={query}
      rows={filter.rows}
      empty={ranked.length > 0 ? filter.empty : noLaunches}
      header={
        (ranked.length > 0 || query.isLoading) && (
          <>
            {filter.control}
            <View style={styles.summary}>
              <Text variant="caption" weight="bold" color="inkMuted">
                {query.data &&
                  countOf(filter.rows.length, 'launch', 'launches')}
              </Text>
              <Text variant="caption" color="inkMuted">
                Ranked only by upvotes
              </Text>
            </View>
          </>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});

export default Board;
