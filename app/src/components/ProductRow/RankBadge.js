import {View} from 'react-native';
import {RADIUS} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Text from '../common/Text';

const PODIUM = 3;

/** A product's place, on the corner of its logo. */
const RankBadge = ({rank}) => {
  const styles = useStyles();
  const isOnPodium = rank <= PODIUM;
  return (
    <View
      role="img"
      aria-label={`Rank ${rank}`}
      style={[styles.badge, isOnPodium && styles.podium]}>
      <Text
        center
        variant="small"
        weight="extraBold"
        maxScale={1.4}
        color={isOnPodium ? 'onAccent' : 'onChrome'}>
        {rank}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -6,
    left: -6,
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
  podium: {backgroundColor: colors.accent},
}));

export default RankBadge;
