import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';

/** The navy block at the top of a screen, clear of the status bar. */
const Chrome = ({style, children}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.ground, {paddingTop: top}]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  ground: {backgroundColor: colors.chrome},
  content: {
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 14,
  },
}));

export default Chrome;
