import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../../../components/Avatar';
import Chip from '../../../../components/common/Chip';
import IconButton from '../../../../components/common/IconButton';
import Text from '../../../../components/common/Text';
import Touchable from '../../../../components/common/Touchable';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../../../constants/theme';
import {useOpen} from '../../../../hooks/useOpen';
import {useNow} from '../../../../state/clock';
import {formatAgo} from '../../../../utils/dates';
import CommentBody from './CommentBody';
import {AVATAR_GAP, avatarSizeOf} from './layout';

/** A comment or reply that can be read. */
const Comment = ({comment, isByMaker, isLinked, actions}) => {
  const open = useOpen();
  const now = useNow();
  const {author, body, createdAt, editedAt} = comment;
  const name = author.displayName;
  const age = formatAgo(createdAt, now, {short: true});
  const openProfile = () => open.profile(author.id);

  return (
    <View style={styles.comment}>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={openProfile}
        style={styles.avatar}>
        <Avatar member={author} size={avatarSizeOf(comment)} />
      </Touchable>
      <View style={styles.words}>
        <View style={styles.byline}>
          <Touchable onPress={openProfile} style={styles.name}>
            <Text weight="bold" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
          {isByMaker && (
            <Chip title="Maker" tone={isLinked ? 'selected' : 'accent'} />
          )}
          <Text variant="caption" color="inkMuted">
            {editedAt ? `${age} · edited` : age}
          </Text>
        </View>
        <CommentBody text={body} />
        <Touchable
          label={`Reply to ${name}`}
          onPress={() => actions.reply(comment)}
          style={styles.reply}>
          <Text variant="caption" weight="bold" color="accentInk">
            Reply
          </Text>
        </Touchable>
      </View>
      <IconButton
        icon="dots-horizontal"
        size={20}
        label={`Options for ${name}'s comment`}
        onPress={() => actions.openMenu(comment)}
        style={styles.menu}
      />
    </View>
  );
};

// Negative margins give each control a full-size target that takes no room.
const styles = StyleSheet.create({
  comment: {flexDirection: 'row', alignItems: 'flex-start', gap: AVATAR_GAP},
  avatar: {margin: -SPACE.sm, padding: SPACE.sm, borderRadius: RADIUS.round},
  words: {flex: 1},
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginRight: SPACE.xxl,
  },
  name: {flexShrink: 1},
  reply: {
    alignSelf: 'flex-start',
    minWidth: TOUCH_TARGET,
    marginTop: -18,
    paddingTop: 22,
    marginBottom: -6,
    paddingBottom: 6,
    marginLeft: -6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.chip,
  },
  menu: {position: 'absolute', top: -SPACE.md, right: -SPACE.md},
});

export default memo(Comment);
