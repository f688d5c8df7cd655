import {View} from 'react-native';
import {RADIUS} from '../constants/theme';
import {themedStyles} from '../hooks/useTheme';
import Icon from './common/Icon';

/** A category's icon on its tile: small on a card, or large `onChrome`. */
const CategoryIcon = ({category, onChrome}) => {
  const styles = useStyles();
  return (
    <View style={onChrome ? styles.onChrome : styles.onCard}>
      <Icon
        name={category.icon}
        size={onChrome ? 30 : 20}
        color={onChrome ? 'accent' : 'accentInk'}
      />
    </View>
  );
};

const CENTERED = {alignItems: 'center', justifyContent: 'center'};

const useStyles = themedStyles(colors => ({
  onCard: {
    ...CENTERED,
    width: 36,
    height: 36,
    borderRadius: 10,
    backgroundColor: colors.accentSoft,
  },
  onChrome: {
    ...CENTERED,
    width: 56,
    height: 56,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
  },
}));

export default CategoryIcon;
