import {RADIUS, TOUCH_TARGET} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const INKS = {
  plain: 'inkMuted',
  chrome: 'onChrome',
  raised: 'onChrome',
  primary: 'onAccent',
};

/** A square button of a `variant` in INKS. `label` is its name. */
const IconButton = ({
  icon,
  variant = 'plain',
  color = INKS[variant],
  size = 24,
  busy,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.target, styles[variant], style]}
      {...props}>
      {busy ? (
        <Spinner aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  raised: {backgroundColor: colors.raised},
  primary: {backgroundColor: colors.accent, borderRadius: RADIUS.round},
}));

export default IconButton;
