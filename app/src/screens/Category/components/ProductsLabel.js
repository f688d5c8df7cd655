import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/common/Chip';
import SectionLabel from '../../../components/common/SectionLabel';
import {SPACE} from '../../../constants/theme';
import {PERIODS} from '../useOrder';

/** The heading over the rows. Under Most voted it offers the periods. */
const ProductsLabel = ({order: {sort, period, setPeriod}}) => (
  <View style={styles.row}>
    <SectionLabel title="Products" style={styles.label} />
    {sort === 'votes' && (
      <View role="tablist" aria-label="Period" style={styles.periods}>
        {PERIODS.map(({value, title}) => (
          <Chip
            key={value}
            role="tab"
            aria-selected={value === period}
            title={title}
            tone={value === period ? 'selected' : 'card'}
            onPress={() => setPeriod(value)}
          />
        ))}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  label: {flexGrow: 1},
  periods: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: SPACE.md,
  },
});

export default ProductsLabel;
