import {View} from 'react-native';
import {FIRST_DAY, shiftDay} from '../../../../../domain/days.js';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import {lazyPart} from '../../../components/common/lazyPart';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../../constants/theme';
import {themedStyles} from '../../../hooks/useTheme';
import {openSheet} from '../../../state/sheet';
import {
  formatDay,
  formatWeekday,
  formatWeekdayAndDay,
} from '../../../utils/dates';

const DayPicker = lazyPart(() => import('./DayPicker'));

const wordsFor = (day, today) => {
  if (!day) {
    return ['Today', ''];
  }
  if (day === today) {
    return ['Today', formatWeekdayAndDay(day)];
  }
  return day === shiftDay(today, -1)
    ? ['Yesterday', formatWeekdayAndDay(day)]
    : [formatDay(day), formatWeekday(day)];
};

/** The launch day between its arrows. Pressing it opens the date picker. */
const DayBar = ({day, today, onChange}) => {
  const styles = useStyles();
  const [title, detail] = wordsFor(day, today);
  const pickDay = () =>
    openSheet(DayPicker, {
      day: day <= today ? day : today,
      today,
      onPick: onChange,
    });

  return (
    <View style={styles.bar}>
      <IconButton
        variant="raised"
        icon="chevron-left"
        label="Previous day"
        disabled={!day || day <= FIRST_DAY}
        onPress={() => onChange(shiftDay(day, -1))}
      />
      <Touchable
        label={`${title} ${detail}. Pick a day`}
        aria-live="polite"
        onPress={pickDay}
        style={styles.day}>
        <Icon name="calendar-blank-outline" size={18} color="onChromeMuted" />
        <View style={styles.words}>
          <Text variant="heading" color="onChrome" maxScale={1.25}>
            {title}
          </Text>
          <Text variant="tagline" color="onChromeMuted" maxScale={1.25}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="raised"
        icon="chevron-right"
        label="Next day"
        disabled={!day || day >= today}
        onPress={() => onChange(shiftDay(day, 1))}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  day: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACE.sm,
  },
}));

export default DayBar;
