import {StyleSheet, View} from 'react-native';
import Bone from '../../../components/common/Bone';
import SectionLabel from '../../../components/common/SectionLabel';
import Skeleton from '../../../components/common/Skeleton';
import {RADIUS, SPACE} from '../../../constants/theme';
import {useLayout} from '../../../hooks/useTheme';
import RelatedCategories from './RelatedCategories';
import TopMaker from './TopMaker';

const NARROWEST_FOR_THREE = 280;

/** What stands above a category's products: its top makers and related categories. */
const Overview = ({category: {topMakers = [], related = []}, isLoading}) => {
  const {width, textScale} = useLayout();
  const isStacked =
    topMakers.length === 1 || width / textScale < NARROWEST_FOR_THREE;

  if (isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        <Bone width={84} />
        <Bone height={98} radius={RADIUS.card} />
        <Bone width="80%" height={30} radius={RADIUS.chip} />
      </Skeleton>
    );
  }
  return (
    <>
      {topMakers.length > 0 && (
        <>
          <SectionLabel title="Top makers" />
          <View style={[styles.makers, !isStacked && styles.abreast]}>
            {topMakers.map(maker => (
              <TopMaker key={maker.id} maker={maker} isWide={isStacked} />
            ))}
          </View>
        </>
      )}
      {related.length > 0 && <RelatedCategories categories={related} />}
    </>
  );
};

const styles = StyleSheet.create({
  skeleton: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  makers: {gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm},
  abreast: {flexDirection: 'row'},
});

export default Overview;
