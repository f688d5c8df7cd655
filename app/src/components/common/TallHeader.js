import {View} from 'react-native';
import {SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Text from './Text';

const PULL_ROOM = 800;

/**
 * The part of a header that scrolls away, as a List's `top`: a `picture` beside
 * the title and its `details`, with any children below.
 */
const TallHeader = ({picture, title, details, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.pullRoom} />
      <View style={styles.identity}>
        {picture}
        <View style={styles.words}>
          <Text heading={1} variant="title" color="onChrome" maxScale={1.5}>
            {title}
          </Text>
          {details}
        </View>
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  header: {
    gap: 14,
    paddingTop: 2,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 14,
    backgroundColor: colors.chrome,
  },
  // Pulling the list down on iOS would otherwise tear the header from its bar.
  pullRoom: {
    position: 'absolute',
    top: -PULL_ROOM,
    left: 0,
    right: 0,
    height: PULL_ROOM,
    backgroundColor: colors.chrome,
  },
  identity: {flexDirection: 'row', alignItems: 'center', gap: 14},
  words: {flex: 1, gap: 1},
}));

export default TallHeader;
