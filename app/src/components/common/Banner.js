import {View} from 'react-native';
import {SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';

/** A strip of news under a header. Children stand at its right. */
const Banner = ({icon, title, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View role="status" aria-live="polite" style={styles.news}>
        <Icon name={icon} size={18} color="accentInk" />
        <Text
          variant="tagline"
          weight="bold"
          color="accentInk"
          style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.accentSoft,
  },
  news: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.sm,
    paddingVertical: 7,
  },
  title: {flexShrink: 1},
}));

export default Banner;
