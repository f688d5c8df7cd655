import {StyleSheet, View} from 'react-native';
import Bone from '../../../../components/common/Bone';
import Card from '../../../../components/common/Card';
import Skeleton from '../../../../components/common/Skeleton';
import {SPACE} from '../../../../constants/theme';

/** The shape of comments that are loading. */
const CommentsSkeleton = () => (
  <Skeleton count={3}>
    <Card style={styles.card}>
      <Bone width={32} height={32} />
      <View style={styles.lines}>
        <Bone width="40%" height={14} />
        <Bone width="90%" />
        <Bone width={36} />
      </View>
    </Card>
  </Skeleton>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 10},
  lines: {flex: 1, gap: 10, paddingTop: SPACE.xs},
});

export default CommentsSkeleton;
