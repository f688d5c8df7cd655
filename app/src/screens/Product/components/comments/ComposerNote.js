import {StyleSheet, View} from 'react-native';
import Icon from '../../../../components/common/Icon';
import Text from '../../../../components/common/Text';
import {SPACE} from '../../../../constants/theme';

/** A line above the composer's field. Its child is a control at the right. */
const ComposerNote = ({icon, text, color = 'inkMuted', children, ...props}) => (
  <View style={styles.note}>
    <Icon name={icon} size={16} color={color} />
    <Text
      variant="tagline"
      weight="semiBold"
      color={color}
      maxScale={1.5}
      style={styles.text}
      {...props}>
      {text}
    </Text>
    <View style={styles.control}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingLeft: SPACE.xs,
  },
  text: {flex: 1},
  control: {marginVertical: -SPACE.sm},
});

export default ComposerNote;
