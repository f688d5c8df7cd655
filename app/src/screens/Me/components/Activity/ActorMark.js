import {View} from 'react-native';
import Avatar from '../../../../components/Avatar';
import Icon from '../../../../components/common/Icon';
import {NOTIFICATION_KINDS} from '../../../../constants/notifications';
import {RADIUS} from '../../../../constants/theme';
import {themedStyles} from '../../../../hooks/useTheme';

/** Who did it, with a small sign of what they did. */
const ActorMark = ({entry, isNew}) => {
  const styles = useStyles();
  return (
    <View>
      <Avatar member={entry.actor} />
      <View style={[styles.kind, isNew && styles.onHighlight]}>
        <Icon
          name={NOTIFICATION_KINDS[entry.type].icon}
          size={12}
          color="onAccent"
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  kind: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  onHighlight: {borderColor: colors.accentSoft},
}));

export default ActorMark;
