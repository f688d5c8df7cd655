import {View} from 'react-native';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const INKS = {
  primary: 'onAccent',
  chrome: 'onChrome',
  inviting: 'accent',
  outline: 'ink',
  danger: 'danger',
  plain: 'accentInk',
};

/** A button of a `variant` in INKS. `icon` is an icon's name or an element. */
const Button = ({
  title,
  icon,
  variant = 'primary',
  small,
  busy,
  maxScale,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const ink = INKS[variant];
  const mark =
    typeof icon === 'string' ? (
      <Icon name={icon} size={small ? 16 : 20} color={ink} />
    ) : (
      icon
    );
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.target, style]}
      {...props}>
      <View
        style={[
          styles.face,
          small ? styles.small : styles.full,
          styles[variant],
        ]}>
        {busy ? <Spinner aria-hidden color={ink} /> : mark}
        <Text
          center
          variant={small ? 'tagline' : 'button'}
          weight="bold"
          maxScale={maxScale}
          color={ink}
          style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    outlineOffset: 2,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  full: {
    flexGrow: 1,
    minHeight: 48,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  small: {minHeight: 34, gap: SPACE.xs, paddingHorizontal: SPACE.md},
  primary: {backgroundColor: colors.accent},
  chrome: {backgroundColor: colors.raised},
  inviting: {borderColor: colors.accent},
  outline: {backgroundColor: colors.card, borderColor: colors.line},
  danger: {backgroundColor: colors.card, borderColor: colors.danger},
  title: {flexShrink: 1},
}));

export default Button;
