import {View} from 'react-native';
import Button from '../../../components/common/Button';
import Text from '../../../components/common/Text';
import {RADIUS} from '../../../constants/theme';
import {themedStyles, useLayout} from '../../../hooks/useTheme';
import {useNow} from '../../../state/clock';
import {useIsOffline} from '../../../state/connectivity';
import {endOfDay, formatDuration} from '../../../utils/dates';

const NARROWEST_FOR_WHOLE_MARK = 356;

/** On today, whether votes are arriving and the time left; else the way back. */
const LiveMark = ({day, today, isLive, onShowToday}) => {
  const styles = useStyles();
  const now = useNow();
  const isOffline = useIsOffline();
  const {width, textScale} = useLayout();

  if (!day) {
    return null;
  }
  if (day !== today) {
    return (
      <Button
        small
        variant="chrome"
        title="Today"
        label="Go to today"
        maxScale={1.25}
        onPress={onShowToday}
      />
    );
  }
  const isOn = isLive && !isOffline;
  const timeLeft = `${formatDuration(endOfDay(day) - now)} left`;
  const wholeMark = isOn ? `Live · ${timeLeft}` : timeLeft;
  const hasRoom = width / Math.min(textScale, 1.15) >= NARROWEST_FOR_WHOLE_MARK;
  return (
    <View accessible role="timer" aria-label={wholeMark} style={styles.mark}>
      <View style={[styles.dot, isOn && styles.on]} />
      <Text
        variant="caption"
        weight="semiBold"
        color="onChrome"
        maxScale={hasRoom ? 1.15 : 1}
        numberOfLines={1}>
        {hasRoom ? wholeMark : timeLeft}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onChromeMuted,
  },
  on: {backgroundColor: colors.live},
}));

export default LiveMark;
