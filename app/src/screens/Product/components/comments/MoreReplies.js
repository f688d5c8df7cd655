import {StyleSheet} from 'react-native';
import Button from '../../../../components/common/Button';
import Text from '../../../../components/common/Text';
import {OFFLINE} from '../../../../services/api';
import {useIsOffline} from '../../../../state/connectivity';

/** Fetches a thread's next replies, and says why if they don't come. */
const MoreReplies = ({more: {attempt}, onPress}) => {
  const isOffline = useIsOffline();
  const problem =
    attempt && !attempt.isFetching && (isOffline ? OFFLINE : attempt.error);
  return (
    <>
      <Button
        small
        variant="outline"
        icon="chevron-down"
        title="Show more replies"
        busy={attempt?.isFetching}
        onPress={onPress}
        style={styles.button}
      />
      {problem && (
        <Text role="alert" variant="caption" color="danger">
          {problem.message}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', maxWidth: '100%'},
});

export default MoreReplies;
