import {View} from 'react-native';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A choice among `options` of `{value, title}`, on chrome unless `onCanvas`.
 * Segments wrap when large text leaves them no room.
 */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  onCanvas,
  style,
}) => {
  const styles = useStyles();
  const restingInk = onCanvas ? 'inkMuted' : 'onChromeMuted';
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, onCanvas && styles.onCanvas, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                center
                weight="bold"
                maxScale={1.5}
                color={isSelected ? 'onAccent' : restingInk}>
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  onCanvas: {backgroundColor: colors.card},
  target: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control - 3,
  },
  selected: {backgroundColor: colors.accent},
}));

export default SegmentedControl;
