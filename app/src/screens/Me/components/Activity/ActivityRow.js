import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../../../../domain/text.js';
import Card from '../../../../components/common/Card';
import Text from '../../../../components/common/Text';
import Touchable from '../../../../components/common/Touchable';
import FollowButton from '../../../../components/FollowButton';
import {RADIUS, SPACE} from '../../../../constants/theme';
import {useOpen} from '../../../../hooks/useOpen';
import {useLayout} from '../../../../hooks/useTheme';
import {useNow} from '../../../../state/clock';
import {formatAgo} from '../../../../utils/dates';
import ActorMark from './ActorMark';

const NARROWEST_IN_ONE_LINE = 250;
// Keeps the sentence in order when it starts with a right-to-left name.
const LEFT_TO_RIGHT = '\u200E';

const DEEDS = {
  upvote: ({count}) =>
    count > 1 ? `and ${countOf(count - 1, 'other')} upvoted` : 'upvoted',
  comment: ({isReply}) => (isReply ? 'replied to you on' : 'commented on'),
  follow: () => 'followed you',
};

const Name = props => <Text variant="tagline" weight="bold" {...props} />;

/** One entry of Activity, which opens its product, comment or profile. */
const ActivityRow = ({entry, isNew}) => {
  const open = useOpen();
  const {width, textScale} = useLayout();
  const {type, actor, productId, productName, commentId, excerpt} = entry;
  const now = useNow();
  const isInOneLine = width / textScale >= NARROWEST_IN_ONE_LINE;

  const openEntry = () =>
    productId
      ? open.product(productId, commentId && {comment: commentId})
      : open.profile(actor.id);

  return (
    <Card flush highlighted={isNew} style={isInOneLine && styles.row}>
      <Touchable
        testID="activity-row"
        onPress={openEntry}
        style={[styles.row, styles.main, isInOneLine && styles.fill]}>
        <ActorMark entry={entry} isNew={isNew} />
        <View style={styles.fill}>
          <Text variant="tagline">
            {LEFT_TO_RIGHT}
            <Name>{actor.displayName}</Name> {DEEDS[type](entry)}{' '}
            <Name>{productName}</Name>
          </Text>
          {excerpt ? (
            <Text variant="tagline" color="inkMuted" numberOfLines={2}>
              “{excerpt}”
            </Text>
          ) : null}
          <Text variant="caption" color="inkMuted">
            {isNew && (
              <Text variant="caption" weight="bold" color="accentInk">
                {'New · '}
              </Text>
            )}
            {formatAgo(entry.createdAt, now)}
          </Text>
        </View>
      </Touchable>
      {type === 'follow' && (
        <View style={styles.action}>
          <FollowButton member={actor} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card},
  fill: {flex: 1},
  action: {
    alignItems: 'flex-end',
    paddingRight: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});

export default memo(ActivityRow);
