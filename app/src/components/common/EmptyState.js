import {View} from 'react-native';
import {RADIUS, SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** An icon, a sentence and a next step: `action` holds a Button's props. */
const EmptyState = ({icon, title, message, action, style}) => {
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} color="accentInk" />
      </View>
      <Text center variant="heading" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text center color="inkMuted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  state: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xl,
    paddingVertical: 40,
  },
  badge: {
    marginBottom: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentSoft,
  },
  words: {width: '100%', maxWidth: 340},
  action: {maxWidth: '100%', minWidth: 140, marginTop: SPACE.lg},
}));

export default EmptyState;
