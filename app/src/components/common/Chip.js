import {RADIUS, SPACE, TOUCH_TARGET} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Text from './Text';
import Touchable from './Touchable';

const INKS = {
  plain: 'inkMuted',
  card: 'ink',
  accent: 'accentInk',
  selected: 'onAccent',
  chrome: 'onChromeMuted',
};

/** A small label of a `tone` in INKS. With `onPress` it grows into a button. */
const Chip = ({title, tone = 'plain', onPress, style, ...props}) => {
  const styles = useStyles();
  const chip = (
    <Text
      variant={onPress ? 'caption' : 'small'}
      weight="semiBold"
      color={INKS[tone]}
      style={[styles.chip, styles[tone], onPress ? styles.large : style]}>
      {title}
    </Text>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.target, style]} {...props}>
      {chip}
    </Touchable>
  ) : (
    chip
  );
};

const useStyles = themedStyles(colors => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  chip: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  large: {paddingHorizontal: SPACE.md, paddingVertical: 7},
  plain: {backgroundColor: colors.canvas},
  card: {backgroundColor: colors.card},
  accent: {backgroundColor: colors.accentSoft},
  selected: {backgroundColor: colors.accent},
  chrome: {backgroundColor: colors.raised},
}));

export default Chip;
