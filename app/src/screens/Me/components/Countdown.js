import {View} from 'react-native';
import {startOfDay} from '../../../../../domain/days.js';
import Text from '../../../components/common/Text';
import {RADIUS, SPACE} from '../../../constants/theme';
import {themedStyles} from '../../../hooks/useTheme';
import {useNow} from '../../../state/clock';
import {formatDuration} from '../../../utils/dates';

/** The time until a launch day begins, where a row's upvote will be. */
const Countdown = ({day}) => {
  const styles = useStyles();
  const timeLeft = formatDuration(startOfDay(day) - useNow());
  return (
    <View
      accessible
      role="timer"
      aria-label={`Live in ${timeLeft}`}
      style={styles.tile}>
      <Text variant="small" color="accentInk" maxScale={1.2}>
        Live in
      </Text>
      <Text tabular weight="extraBold" color="accentInk" maxScale={1.2}>
        {timeLeft}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  tile: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
}));

export default Countdown;
