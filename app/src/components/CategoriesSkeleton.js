import {StyleSheet, View} from 'react-native';
import {SPACE} from '../constants/theme';
import Bone from './common/Bone';
import Card from './common/Card';
import Skeleton from './common/Skeleton';

/** The skeleton of a card of CategoryRows. */
const CategoriesSkeleton = ({count = 8}) => (
  <Card flush>
    <Skeleton count={count}>
      <View style={styles.row}>
        <Bone width={36} height={36} radius={10} />
        <Bone width="40%" height={14} />
        <Bone width={32} style={styles.count} />
      </View>
    </Skeleton>
  </Card>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    height: 54,
    paddingHorizontal: SPACE.md,
  },
  count: {marginLeft: 'auto'},
});

export default CategoriesSkeleton;
