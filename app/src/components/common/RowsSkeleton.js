import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../constants/theme';
import Bone from './Bone';
import Card from './Card';
import Skeleton from './Skeleton';

/** The skeleton of a list of products or, with `members`, of people. */
const RowsSkeleton = ({count = 6, members}) => (
  <Skeleton count={count}>
    <Card style={styles.row}>
      {members ? (
        <Bone width={40} height={40} />
      ) : (
        <Bone width={52} height={52} radius={RADIUS.control} />
      )}
      <View style={styles.lines}>
        <Bone width="45%" height={14} />
        <Bone width="90%" />
        {!members && <Bone width="60%" />}
      </View>
      {!members && <Bone width={52} height={60} radius={RADIUS.control} />}
    </Card>
  </Skeleton>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  lines: {flex: 1, gap: 10, paddingVertical: SPACE.xs},
});

export default RowsSkeleton;
