import {View} from 'react-native';
import {countOf} from '../../../../../../domain/text.js';
import {themedStyles} from '../../../../hooks/useTheme';

const HOURS = Array.from({length: 24}, (_, hour) => hour);
const HEIGHT = 44;
const LOWEST_BAR = 3;

const describe = (votesByHour, most) => {
  const hour = String(votesByHour.indexOf(most)).padStart(2, '0');
  const peak =
    most > 0
      ? `The busiest was ${hour}:00 UTC, with ${countOf(most, 'upvote')}.`
      : 'There are none.';
  return `Upvotes in each hour of launch day. ${peak}`;
};

/** A bar for each hour of launch day. While it `isRunning`, the last is dark. */
const HourChart = ({votesByHour, isRunning}) => {
  const styles = useStyles();
  const most = Math.max(0, ...votesByHour);
  const latest = votesByHour.length - 1;
  const heightOf = (votes = 0) =>
    LOWEST_BAR + ((HEIGHT - LOWEST_BAR) * votes) / (most || 1);

  return (
    <View
      accessible
      role="img"
      aria-label={describe(votesByHour, most)}
      style={styles.chart}>
      {HOURS.map(hour => (
        <View
          key={hour}
          style={[
            styles.bar,
            {height: heightOf(votesByHour[hour])},
            isRunning && hour === latest && styles.current,
            hour > latest && styles.toCome,
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    flexGrow: 1,
    flexBasis: 140,
    gap: 2,
    height: HEIGHT,
  },
  bar: {flex: 1, borderRadius: 2, backgroundColor: colors.accent},
  current: {backgroundColor: colors.accentInk},
  toCome: {opacity: 0.3},
}));

export default HourChart;
