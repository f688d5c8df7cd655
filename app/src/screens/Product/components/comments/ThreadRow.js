import {View} from 'react-native';
import Card from '../../../../components/common/Card';
import {RADIUS, SPACE} from '../../../../constants/theme';
import {themedStyles} from '../../../../hooks/useTheme';
import Comment from './Comment';
import MoreReplies from './MoreReplies';
import Placeholder from './Placeholder';

/** One slice of a thread's card: its comment, a reply, or the way to more replies. */
const ThreadRow = ({row, makerIds, isLinked, actions, onShowMore}) => {
  const styles = useStyles();
  const {comment, more, isFirst, isLast} = row;
  return (
    <Card
      flush
      testID={comment && (isFirst ? 'comment' : 'reply')}
      aria-current={isLinked || undefined}
      style={[
        styles.slice,
        isFirst ? styles.first : styles.continuing,
        isLast ? styles.last : styles.continued,
      ]}>
      {!isFirst && <View style={[styles.rail, isLast && styles.railEnd]} />}
      <View style={[styles.content, isLinked && styles.linked]}>
        {more && <MoreReplies more={more} onPress={() => onShowMore(more)} />}
        {comment?.author && (
          <Comment
            comment={comment}
            isByMaker={makerIds.includes(comment.author.id)}
            isLinked={isLinked}
            actions={actions}
          />
        )}
        {comment && !comment.author && <Placeholder comment={comment} />}
      </View>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  // A shadow that falls only downwards leaves no seam between slices.
  slice: {flexDirection: 'row', paddingHorizontal: 6, boxShadow: 'none'},
  first: {paddingTop: 6},
  last: {paddingBottom: 6, boxShadow: `0 2px 2px -1px ${colors.shadow}`},
  continuing: {borderTopLeftRadius: 0, borderTopRightRadius: 0},
  continued: {
    marginBottom: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  rail: {
    width: 2,
    marginLeft: 21,
    marginRight: SPACE.sm,
    backgroundColor: colors.line,
  },
  railEnd: {marginBottom: 6},
  content: {flex: 1, padding: 6, borderRadius: RADIUS.card - SPACE.xs},
  linked: {backgroundColor: colors.accentSoft},
}));

export default ThreadRow;
