import {StyleSheet} from 'react-native';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../../constants/theme';
import {openLink} from '../../../state/links';

const CLUTTER = /^https?:\/\/(www\.)?|\/$/g;

/** A member's own website, on chrome. */
const WebsiteLink = ({url}) => (
  <Touchable onPress={() => openLink(url)} style={styles.link}>
    <Icon name="link-variant" size={16} color="accent" />
    <Text
      weight="semiBold"
      color="accent"
      numberOfLines={1}
      style={styles.address}>
      {url.replace(CLUTTER, '')}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    // A full-size target that takes only its text's room.
    marginTop: -SPACE.lg,
    marginBottom: -10,
    borderRadius: RADIUS.chip,
  },
  address: {flexShrink: 1},
});

export default WebsiteLink;
