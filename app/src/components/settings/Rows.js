import {View} from 'react-native';
import {RADIUS} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';

/** SettingRows as one rounded block. On a sheet it is `outlined`. */
const Rows = ({outlined, children, ...props}) => {
  const styles = useStyles();
  return (
    <View style={[styles.block, outlined && styles.outlined]} {...props}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  block: {overflow: 'hidden', borderRadius: RADIUS.card},
  outlined: {borderWidth: 1, borderColor: colors.line},
  // Every row draws a line above itself; the first one's is clipped away.
  rows: {marginTop: -1},
}));

export default Rows;
