import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../domain/text.js';
import {RADIUS, SPACE} from '../constants/theme';
import {useFollow} from '../hooks/useFollow';
import {useOpen} from '../hooks/useOpen';
import {useLayout} from '../hooks/useTheme';
import {useMemberId} from '../state/session';
import Avatar from './Avatar';
import Chip from './common/Chip';
import Text from './common/Text';
import Touchable from './common/Touchable';
import FollowButton from './FollowButton';

const NARROWEST_BESIDE_BUTTON = 250;
const NARROWEST_FOR_ONE_NOTE_LINE = 350;

/**
 * A member who opens their profile, with a Follow button. Under the name stand
 * `title` (by default the handle) and `detail` (by default the follower count).
 * `trailing` takes the button's place.
 */
const MemberLine = ({
  member,
  title = `@${member.handle}`,
  detail,
  trailing,
}) => {
  const open = useOpen();
  const {width, textScale} = useLayout();
  const {followerCount} = useFollow(member);
  const isSelf = member.id === useMemberId();
  const isStacked = width / textScale < NARROWEST_BESIDE_BUTTON;
  const hasOneNoteLine = width / textScale >= NARROWEST_FOR_ONE_NOTE_LINE;
  const note = detail ?? countOf(followerCount, 'follower');
  const lines = isStacked ? undefined : 1;

  return (
    <View testID="member-row" style={!isStacked && styles.row}>
      <Touchable
        onPress={() => open.profile(member.id)}
        style={[styles.row, styles.main, !isStacked && styles.fill]}>
        <Avatar member={member} />
        <View style={styles.fill}>
          <Text variant="button" numberOfLines={lines}>
            {member.displayName}
          </Text>
          <View style={hasOneNoteLine && styles.notes}>
            <Text
              variant="caption"
              color="inkMuted"
              numberOfLines={lines}
              style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="inkMuted" style={styles.note}>
              {hasOneNoteLine ? `· ${note}` : note}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={isStacked && styles.below}>
        {trailing ?? (
          <FollowButton
            member={member}
            fallback={<Chip title={isSelf ? 'You' : 'Blocked'} />}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  main: {paddingVertical: SPACE.md, borderRadius: RADIUS.control},
  fill: {flex: 1},
  notes: {flexDirection: 'row', gap: 3},
  title: {flexShrink: 1},
  note: {flexShrink: 0},
  below: {alignItems: 'flex-end', paddingBottom: SPACE.sm},
});

export default MemberLine;
