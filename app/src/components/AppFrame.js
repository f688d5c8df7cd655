import {Platform, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_WIDTH} from '../constants/theme';
import {themedStyles} from '../hooks/useTheme';
import {isOffline} from '../state/connectivity';
import {TOUCH_WATCHERS} from '../state/touches';
import {preloadLazyParts} from './common/lazyPart';

const preload = () => isOffline() || preloadLazyParts();

// Someone who only glances at the board never downloads the other screens.
const PRELOAD_ON_FIRST_USE = Platform.OS === 'web' && {
  onPointerUp: preload,
  onPointerCancel: preload,
  onKeyUp: preload,
};

/** The window: the app as a centred column on a navy ground. */
const AppFrame = ({children}) => {
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  return (
    <View
      style={[styles.window, {paddingLeft: left, paddingRight: right}]}
      {...TOUCH_WATCHERS}
      {...PRELOAD_ON_FIRST_USE}>
      <StatusBar barStyle="light-content" />
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  window: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.chrome,
  },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    boxShadow: `0 0 0 1px ${colors.raised}`,
  },
}));

export default AppFrame;
