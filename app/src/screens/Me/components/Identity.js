import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/Avatar';
import Bone from '../../../components/common/Bone';
import Skeleton from '../../../components/common/Skeleton';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import {RADIUS, SPACE} from '../../../constants/theme';
import {useOpen} from '../../../hooks/useOpen';
import {useLayout} from '../../../hooks/useTheme';

const AVATAR_SIZE = 56;
// The margins, the avatar and the two buttons.
const WIDTH_AROUND_NAME = 204;
const TITLE_LETTER_WIDTH = 14;

/** The member's avatar and name, which open their public profile. */
const Identity = ({profile}) => {
  const open = useOpen();
  const {width, textScale} = useLayout();
  if (!profile) {
    return (
      <Skeleton style={[styles.identity, styles.fill]}>
        <Bone onChrome width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Bone onChrome width="50%" height={20} />
      </Skeleton>
    );
  }
  const {id, displayName, handle, suspended} = profile;
  const fitsAsTitle =
    displayName.length * TITLE_LETTER_WIDTH * textScale <=
    width - WIDTH_AROUND_NAME;
  return (
    <View role="heading" aria-level={1} style={styles.fill}>
      <Touchable onPress={() => open.profile(id)} style={styles.identity}>
        <Avatar member={profile} size={AVATAR_SIZE} />
        <View style={styles.fill}>
          <Text
            variant={fitsAsTitle ? 'title' : 'heading'}
            weight="extraBold"
            color="onChrome"
            maxScale={1.25}
            numberOfLines={2}>
            {displayName}
          </Text>
          <Text
            color={suspended ? 'accent' : 'onChromeMuted'}
            maxScale={1.25}
            numberOfLines={1}>
            {suspended ? 'Suspended' : `@${handle}`}
          </Text>
        </View>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.control,
  },
  fill: {flex: 1},
});

export default Identity;
