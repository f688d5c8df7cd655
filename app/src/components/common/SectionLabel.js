import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';
import Text from './Text';

/** The small heading above a group of cards. Children stand at its right. */
const SectionLabel = ({title, children, style}) => (
  <View style={[styles.row, style]}>
    <Text
      heading={2}
      variant="caption"
      weight="bold"
      color="inkMuted"
      style={styles.title}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
  },
  title: {
    flex: 1,
    paddingTop: 6,
    paddingBottom: SPACE.sm,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});

export default SectionLabel;
