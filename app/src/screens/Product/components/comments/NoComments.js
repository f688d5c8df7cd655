import {StyleSheet} from 'react-native';
import EmptyState from '../../../../components/common/EmptyState';
import {SPACE} from '../../../../constants/theme';

/** What stands in place of an empty list of comments. */
const NoComments = ({isMaker, onlyUnanswered, onShowAll, onWrite}) =>
  onlyUnanswered ? (
    <EmptyState
      icon="check-all"
      title="All answered"
      message="Every comment has a reply from a maker."
      action={{
        title: 'Show all comments',
        variant: 'outline',
        onPress: onShowAll,
      }}
      style={styles.state}
    />
  ) : (
    <EmptyState
      icon="comment-outline"
      title="No comments yet"
      message={
        isMaker
          ? 'Get things going: say why you built it.'
          : 'Ask a question, or say what you think.'
      }
      action={{
        title: 'Write the first one',
        variant: 'outline',
        onPress: onWrite,
      }}
      style={styles.state}
    />
  );

const styles = StyleSheet.create({
  state: {paddingVertical: SPACE.lg},
});

export default NoComments;
